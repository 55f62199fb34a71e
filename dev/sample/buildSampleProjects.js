import { PROJECT_QUEUE_ID } from '../../src/domain/projects/queue';
import { findItemRow, getItemReference } from './buildSampleStock';
import { PATTERN_ROWS } from './data/patterns';
import { PROJECT_MATERIALS, PROJECT_ROWS } from './data/projects';
import { SHOPPING_ROWS } from './data/shoppingItems';
import { findPhotoIds } from './listSamplePhotos';
import {
  createBaseFields,
  deriveSampleId,
  deriveShopId,
  getPastDate,
  getPastTimestamp,
} from './sampleRecord';

function createNamedFields(type, { name, daysAgo }, nowMs) {
  return { ...createBaseFields(type, name, getPastTimestamp(nowMs, daysAgo)), name };
}

function buildPattern(row, { nowMs, photos }) {
  return {
    ...createNamedFields('pattern', row, nowMs),
    source: row.source,
    sizes: row.sizes.split(','),
    photoId: findPhotoIds(photos, 'pattern', row)[0],
    envelopeBackPhotoId: findPhotoIds(photos, 'envelopeBack', row)[0] ?? null,
    notes: row.notes,
  };
}

function buildProject(row, { nowMs, photos }) {
  const isPlanned = row.status === 'want';
  return {
    ...createNamedFields('project', row, nowMs),
    status: row.status,
    queuedAt: isPlanned ? getPastTimestamp(nowMs, row.daysAgo) : null,
    patternId: row.pattern && deriveSampleId('pattern', row.pattern),
    size: row.size,
    startDate: isPlanned ? null : getPastDate(nowMs, row.daysAgo),
    finishDate: row.finishDaysAgo && getPastDate(nowMs, row.finishDaysAgo),
    sold: row.salePrice !== null,
    salePrice: row.salePrice,
    photoIds: findPhotoIds(photos, 'project', row),
    notes: row.notes,
  };
}

function buildMaterialUses(project) {
  return Object.entries(PROJECT_MATERIALS[project.name]).map(([itemName, quantity], index) => {
    const timestamp = new Date(Date.parse(project.createdAt) + index).toISOString();
    return {
      ...createBaseFields('materialUse', [project.name, itemName], timestamp),
      ...getItemReference(itemName),
      projectId: project.id,
      quantity,
      unitPriceAtUse: findItemRow(itemName).unitPrice,
    };
  });
}

function buildProjectQueue(projects, { nowMs }) {
  return {
    ...createBaseFields('projectQueue', null, getPastTimestamp(nowMs, 2)),
    id: PROJECT_QUEUE_ID,
    projectIds: projects.filter(({ status }) => status === 'want').map(({ id }) => id),
  };
}

function buildShoppingItem(row, { nowMs }) {
  return {
    ...createNamedFields('shoppingItem', row, nowMs),
    kind: row.kind,
    amount: row.amount,
    unit: row.unit,
    estUnitPrice: row.estUnitPrice,
    shopId: deriveShopId(row.shop),
    projectId: row.project && deriveSampleId('project', row.project),
    itemId: findItemRow(row.name) ? getItemReference(row.name).itemId : null,
    bought: row.boughtDaysAgo !== null,
    boughtAt: row.boughtDaysAgo && getPastTimestamp(nowMs, row.boughtDaysAgo),
  };
}

/** Builds the projects with their patterns, materials, queue and shopping items. */
export function buildSampleProjects(context) {
  const projects = PROJECT_ROWS.map((row) => buildProject(row, context));
  return {
    pattern: PATTERN_ROWS.map((row) => buildPattern(row, context)),
    project: projects,
    projectQueue: [buildProjectQueue(projects, context)],
    materialUse: projects.flatMap(buildMaterialUses),
    shoppingItem: SHOPPING_ROWS.map((row) => buildShoppingItem(row, context)),
  };
}
