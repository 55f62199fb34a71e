openapi: 3.0.3
info:
  title: Pintuck API
  version: 1.0.0
  description: Replicates records and photos between one owner's devices.
paths:
  /health:
    get:
      operationId: getHealth
      description: Reports whether this process can query the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unavailable.
  /media/{photoId}:
    get:
      operationId: downloadPhoto
      description: Returns the processed image or, until there is one, the upload
        itself.
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 1934a75761ee1e9f
          default: full
          minLength: 1
        description: A thumbnail's longer side is 400 px.
      tags:
      - media
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed or exceeds a limit.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is absent, invalid or expired.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The resource does not exist.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A rate limit is exceeded. Retry-After gives the delay in seconds.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unavailable.
    put:
      operationId: uploadPhoto
      description: Stores a JPEG. Another upload to the same id changes nothing.
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed or exceeds a limit.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is absent, invalid or expired.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The owner's photo quota is exceeded.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The resource does not exist.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body exceeds the size limit.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A rate limit is exceeded. Retry-After gives the delay in seconds.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unavailable.
  /sync/pull:
    get:
      operationId: pullRecords
      description: Returns a page of the records that changed after `since`, in commit
        order.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The `cursor` of the previous page. Omit it for the first.
      tags:
      - sync
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed or exceeds a limit.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is absent, invalid or expired.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The cursor belongs to no logged push, as after a database restore.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A rate limit is exceeded. Retry-After gives the delay in seconds.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unavailable.
  /sync/push:
    post:
      operationId: pushRecords
      description: Stores, in one transaction, each valid record that is newer than
        the stored version.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed or exceeds a limit.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The bearer token is absent, invalid or expired.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body exceeds the size limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not application/json.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A rate limit is exceeded. Retry-After gives the delay in seconds.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database is unavailable.
components:
  schemas:
    ActiveRecord:
      oneOf:
      - $ref: '#/components/schemas/FabricRecord'
      - $ref: '#/components/schemas/NotionRecord'
      - $ref: '#/components/schemas/RestockRecord'
      - $ref: '#/components/schemas/StockAdjustmentRecord'
      - $ref: '#/components/schemas/MaterialUseRecord'
      - $ref: '#/components/schemas/ProjectRecord'
      - $ref: '#/components/schemas/ProjectQueueRecord'
      - $ref: '#/components/schemas/PatternRecord'
      - $ref: '#/components/schemas/ShoppingItemRecord'
      - $ref: '#/components/schemas/DirectoryEntryRecord'
      - $ref: '#/components/schemas/SettingRecord'
      discriminator:
        propertyName: type
        mapping:
          fabric: '#/components/schemas/FabricRecord'
          notion: '#/components/schemas/NotionRecord'
          restock: '#/components/schemas/RestockRecord'
          stockAdjustment: '#/components/schemas/StockAdjustmentRecord'
          materialUse: '#/components/schemas/MaterialUseRecord'
          project: '#/components/schemas/ProjectRecord'
          projectQueue: '#/components/schemas/ProjectQueueRecord'
          pattern: '#/components/schemas/PatternRecord'
          shoppingItem: '#/components/schemas/ShoppingItemRecord'
          directoryEntry: '#/components/schemas/DirectoryEntryRecord'
          setting: '#/components/schemas/SettingRecord'
    CompositionEntry:
      type: object
      properties:
        fibre:
          type: string
          maxLength: 200
        percent:
          type: integer
          maximum: 100
          minimum: 1
      required:
      - fibre
      - percent
    DirectoryEntryData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        type:
          enum:
          - materialType
          - notionCategory
          - shop
          type: string
          x-spec-enum-id: ab65890ca09a5a89
        name:
          type: string
          maxLength: 80
      required:
      - createdAt
      - name
      - type
    DirectoryEntryRecord:
      type: object
      properties:
        type:
          enum:
          - directoryEntry
          type: string
          x-spec-enum-id: b12a98d2b6a2f4f2
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/DirectoryEntryData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    Error:
      type: object
      properties:
        detail:
          type: string
      required:
      - detail
    FabricData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        name:
          type: string
          maxLength: 80
        articleNo:
          type: string
          nullable: true
          maxLength: 200
        colors:
          type: array
          items:
            type: string
            maxLength: 200
          nullable: true
          maxItems: 100
        shopId:
          type: string
          format: uuid
          nullable: true
        purchaseDate:
          type: string
          format: date
        excludedFromSpending:
          type: boolean
          nullable: true
        storagePlace:
          type: string
          nullable: true
          maxLength: 200
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        receiptPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        notes:
          type: string
          nullable: true
          maxLength: 5000
        materialTypeId:
          type: string
          format: uuid
          nullable: true
        composition:
          type: array
          items:
            $ref: '#/components/schemas/CompositionEntry'
          maxItems: 20
        widthCm:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          nullable: true
        weightGsm:
          type: integer
          maximum: 5000
          minimum: 1
          nullable: true
        stretchPercent:
          type: integer
          maximum: 500
          minimum: 0
          nullable: true
        prewashed:
          type: boolean
          nullable: true
        purchasedM:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,6})?$
        pricePerM:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,10})?$
        lowThresholdM:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,6})?$
      required:
      - composition
      - createdAt
      - lowThresholdM
      - name
      - photoIds
      - pricePerM
      - purchaseDate
      - purchasedM
      - receiptPhotoIds
    FabricRecord:
      type: object
      properties:
        type:
          enum:
          - fabric
          type: string
          x-spec-enum-id: 0d44996a5373d6b5
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/FabricData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    MaterialUseData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        itemKind:
          enum:
          - fabric
          - notion
          type: string
          x-spec-enum-id: 9a0ecd5037df6d14
        itemId:
          type: string
          format: uuid
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,6})?$
        unitPriceAtUse:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,10})?$
      required:
      - createdAt
      - itemKind
      - quantity
      - unitPriceAtUse
    MaterialUseRecord:
      type: object
      properties:
        type:
          enum:
          - materialUse
          type: string
          x-spec-enum-id: 1fe6d19b29a362ac
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/MaterialUseData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    NotionData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        name:
          type: string
          maxLength: 80
        articleNo:
          type: string
          nullable: true
          maxLength: 200
        colors:
          type: array
          items:
            type: string
            maxLength: 200
          nullable: true
          maxItems: 100
        shopId:
          type: string
          format: uuid
          nullable: true
        purchaseDate:
          type: string
          format: date
        excludedFromSpending:
          type: boolean
          nullable: true
        storagePlace:
          type: string
          nullable: true
          maxLength: 200
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        receiptPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        notes:
          type: string
          nullable: true
          maxLength: 5000
        categoryId:
          type: string
          format: uuid
          nullable: true
        sizeLabel:
          type: string
          nullable: true
          maxLength: 200
        unit:
          enum:
          - pieces
          - metres
          type: string
          x-spec-enum-id: 716a9654aec54e35
        purchasedQty:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,6})?$
        unitPrice:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,10})?$
        lowThreshold:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,6})?$
      required:
      - createdAt
      - lowThreshold
      - name
      - photoIds
      - purchaseDate
      - purchasedQty
      - receiptPhotoIds
      - unit
      - unitPrice
    NotionRecord:
      type: object
      properties:
        type:
          enum:
          - notion
          type: string
          x-spec-enum-id: 0ac7362cbad81080
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/NotionData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    PatternData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        name:
          type: string
          maxLength: 80
        source:
          type: string
          nullable: true
          maxLength: 200
        sizes:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 100
        photoId:
          type: string
          format: uuid
          nullable: true
        envelopeBackPhotoId:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          nullable: true
          maxLength: 5000
      required:
      - createdAt
      - name
      - sizes
    PatternRecord:
      type: object
      properties:
        type:
          enum:
          - pattern
          type: string
          x-spec-enum-id: b92893ae12b1f9d0
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/PatternData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    ProjectData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        name:
          type: string
          maxLength: 80
        status:
          enum:
          - want
          - inProgress
          - completed
          type: string
          x-spec-enum-id: aa78ac137a2e6abd
        queuedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          nullable: true
        patternId:
          type: string
          format: uuid
          nullable: true
        patternText:
          type: string
          nullable: true
          maxLength: 200
        size:
          type: string
          nullable: true
          maxLength: 200
        startDate:
          type: string
          format: date
          nullable: true
        finishDate:
          type: string
          format: date
          nullable: true
        salePrice:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,10})?$
          nullable: true
        sold:
          type: boolean
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        notes:
          type: string
          nullable: true
          maxLength: 5000
      required:
      - createdAt
      - name
      - photoIds
      - sold
      - status
    ProjectQueueData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        projectIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          maxItems: 750
      required:
      - createdAt
    ProjectQueueRecord:
      type: object
      properties:
        type:
          enum:
          - projectQueue
          type: string
          x-spec-enum-id: 8d890e7f2b14057b
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/ProjectQueueData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    ProjectRecord:
      type: object
      properties:
        type:
          enum:
          - project
          type: string
          x-spec-enum-id: b1318940cd44c2f2
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/ProjectData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    PullResponse:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/Record'
        cursor:
          type: string
          format: date-time
          nullable: true
          description: Has microseconds, so keep it as an opaque string.
        hasMore:
          type: boolean
      required:
      - cursor
      - hasMore
      - records
    PushRequest:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/Record'
          maxItems: 500
      required:
      - records
    PushResponse:
      type: object
      properties:
        rejectedRecords:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRecord'
      required:
      - rejectedRecords
    Record:
      oneOf:
      - $ref: '#/components/schemas/ActiveRecord'
      - $ref: '#/components/schemas/Tombstone'
    RejectedRecord:
      type: object
      properties:
        id:
          type: string
          nullable: true
          description: Null if the record had no usable id.
        errors:
          type: object
          additionalProperties: {}
          description: Lists of messages, nested as the record is. The keys `non_field_errors`
            and `quota` concern the whole record.
      required:
      - errors
      - id
    RestockData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        itemKind:
          enum:
          - fabric
          - notion
          type: string
          x-spec-enum-id: 9a0ecd5037df6d14
        itemId:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,6})?$
        unitPrice:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,10})?$
        shopId:
          type: string
          format: uuid
          nullable: true
        purchaseDate:
          type: string
          format: date
        receiptPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          maxItems: 20
      required:
      - createdAt
      - itemKind
      - purchaseDate
      - quantity
      - unitPrice
    RestockRecord:
      type: object
      properties:
        type:
          enum:
          - restock
          type: string
          x-spec-enum-id: 0bedd02d27f7bfb5
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/RestockData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    SettingData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        key:
          type: string
          maxLength: 200
        value:
          type: string
          maxLength: 200
      required:
      - createdAt
      - key
      - value
    SettingRecord:
      type: object
      properties:
        type:
          enum:
          - setting
          type: string
          x-spec-enum-id: ff0455cbaa329bd1
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/SettingData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    ShoppingItemData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        name:
          type: string
          maxLength: 80
        kind:
          enum:
          - fabric
          - notion
          type: string
          x-spec-enum-id: 9a0ecd5037df6d14
        amount:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,6})?$
        unit:
          enum:
          - pieces
          - metres
          type: string
          x-spec-enum-id: 716a9654aec54e35
        estUnitPrice:
          type: string
          pattern: ^[0-9]+(\.[0-9]{1,10})?$
        shopId:
          type: string
          format: uuid
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
        itemId:
          type: string
          format: uuid
          nullable: true
        bought:
          type: boolean
        boughtAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
          nullable: true
      required:
      - amount
      - bought
      - createdAt
      - estUnitPrice
      - kind
      - name
      - unit
    ShoppingItemRecord:
      type: object
      properties:
        type:
          enum:
          - shoppingItem
          type: string
          x-spec-enum-id: 4d5e052853a9e2cc
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/ShoppingItemData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    StockAdjustmentData:
      type: object
      description: Fields that are not listed here are stored and returned unchanged.
      properties:
        createdAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        itemKind:
          enum:
          - fabric
          - notion
          type: string
          x-spec-enum-id: 9a0ecd5037df6d14
        itemId:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: string
          pattern: ^-?[0-9]+(\.[0-9]{1,6})?$
        reason:
          type: string
          nullable: true
          maxLength: 200
        adjustmentDate:
          type: string
          format: date
        notes:
          type: string
          nullable: true
          maxLength: 5000
      required:
      - adjustmentDate
      - createdAt
      - itemKind
      - quantity
    StockAdjustmentRecord:
      type: object
      properties:
        type:
          enum:
          - stockAdjustment
          type: string
          x-spec-enum-id: 0b845894a3d03636
        deleted:
          enum:
          - false
          type: boolean
          x-spec-enum-id: 5973dcf382cfca5a
        data:
          $ref: '#/components/schemas/StockAdjustmentData'
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    Tombstone:
      type: object
      properties:
        deleted:
          enum:
          - true
          type: boolean
          x-spec-enum-id: 61d5b8084eed041d
        id:
          type: string
          format: uuid
        type:
          enum:
          - fabric
          - notion
          - restock
          - stockAdjustment
          - materialUse
          - project
          - projectQueue
          - pattern
          - shoppingItem
          - directoryEntry
          - setting
          type: string
          x-spec-enum-id: dc7ee781603b4901
        updatedAt:
          type: string
          format: date-time
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        data:
          type: object
          additionalProperties: {}
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: Signed with EdDSA by the Ed25519 key in its `jwk` header. `sub`
        is that key's RFC 7638 thumbprint, `aud` is `pintuck`, and `exp` is at most
        15 minutes after `iat`.
