from uuid import uuid4

OLDER_TIMESTAMP = "2026-03-04T11:59:59.999Z"
TIMESTAMP = "2026-03-04T12:00:00.000Z"
NEWER_TIMESTAMP = "2026-03-04T12:00:00.001Z"
DATE = "2026-03-04"

ITEM_DATA = {"purchaseDate": DATE, "photoIds": [], "receiptPhotoIds": []}

REQUIRED_DATA_BY_TYPE = {
    "fabric": {
        **ITEM_DATA,
        "name": "Sage washed linen",
        "composition": [],
        "purchasedM": "3",
        "pricePerM": "10",
        "lowThresholdM": "0",
    },
    "notion": {
        **ITEM_DATA,
        "name": "Corozo buttons",
        "unit": "pieces",
        "purchasedQty": "10",
        "unitPrice": "0.5",
        "lowThreshold": "0",
    },
    "restock": {"itemKind": "fabric", "quantity": "2", "unitPrice": "10", "purchaseDate": DATE},
    "stockAdjustment": {"itemKind": "fabric", "quantity": "-0.2", "adjustmentDate": DATE},
    "materialUse": {"itemKind": "fabric", "quantity": "1", "unitPriceAtUse": "10"},
    "project": {"name": "Wrap skirt", "status": "inProgress", "sold": False, "photoIds": []},
    "projectQueue": {},
    "pattern": {"name": "Harbour tote", "sizes": []},
    "shoppingItem": {
        "name": "Cupro lining",
        "kind": "fabric",
        "amount": "2",
        "unit": "metres",
        "estUnitPrice": "11.5",
        "bought": False,
    },
    "directoryEntry": {"type": "shop", "name": "Mill End"},
    "setting": {"key": "currency", "value": "GBP"},
}


def generate_id():
    return str(uuid4())


def build_record(record_type="fabric", /, *, id=None, updated_at=TIMESTAMP, **data):
    """Returns a valid record with the required fields of `record_type`, overridden by `data`."""
    return {
        "id": str(id or uuid4()),
        "type": record_type,
        "updatedAt": updated_at,
        "deleted": False,
        "data": {"createdAt": TIMESTAMP, **REQUIRED_DATA_BY_TYPE[record_type], **data},
    }


def build_records(record_count):
    return [build_record() for _ in range(record_count)]


def build_tombstone(**overrides):
    return {**build_record(**overrides), "deleted": True}
