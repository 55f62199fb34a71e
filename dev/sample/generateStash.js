import { createRandom } from './createRandom';
import {
  generateMaterialUse,
  generatePattern,
  generateProject,
  generateShoppingItem,
} from './generator/generateProjectRecords';
import {
  generateAdjustment,
  generateFabric,
  generateNotion,
  generateRestock,
} from './generator/generateStockRecords';
import { buildShops } from './sampleRecord';

export const FABRIC_COUNTS = { small: 50, usual: 500, tenTimes: 5000 };

const RECORDS_PER_FABRIC = {
  fabric: 1,
  notion: 1,
  pattern: 0.4,
  project: 0.4,
  materialUse: 3,
  restock: 0.3,
  stockAdjustment: 0.3,
  shoppingItem: 0.1,
};

const DEFAULT_NOW_MS = Date.parse('2026-06-14T00:00:00.000Z');

/**
 * Returns record type → records, without photos, dated in the two years up to `nowMs`. The other
 * record counts are proportional to `fabricCount`. Equal options give equal records. Material types
 * and notion categories refer to the default directory entries, which the app creates at launch.
 */
export function generateStash({
  fabricCount = FABRIC_COUNTS.usual,
  seed = 1,
  nowMs = DEFAULT_NOW_MS,
} = {}) {
  const random = createRandom(seed);
  const context = { random, seed, nowMs, shops: buildShops(nowMs) };
  const stash = { directoryEntry: context.shops };

  function addRecords(type, generateRecord) {
    const length = Math.ceil(fabricCount * RECORDS_PER_FABRIC[type]);
    stash[type] = Array.from({ length }, (_, index) => generateRecord(index));
  }

  function pickItem() {
    const kind = random.pickElement(['fabric', 'notion']);
    return { kind, item: random.pickElement(stash[kind]) };
  }

  addRecords('fabric', (index) => generateFabric(context, index));
  addRecords('notion', (index) => generateNotion(context, index));
  addRecords('restock', (index) => generateRestock(context, index, pickItem()));
  addRecords('stockAdjustment', (index) => generateAdjustment(context, index, pickItem()));
  addRecords('pattern', (index) => generatePattern(context, index));
  addRecords('project', (index) =>
    generateProject(context, index, random.pickElement(stash.pattern)),
  );
  addRecords('materialUse', (index) =>
    generateMaterialUse(context, index, random.pickElement(stash.project), pickItem()),
  );
  const openProjects = stash.project.filter(({ status }) => status !== 'completed');
  addRecords('shoppingItem', (index) =>
    generateShoppingItem(context, index, random.pickElement(openProjects)),
  );
  return stash;
}
