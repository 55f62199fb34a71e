import { buildSampleProjects } from './buildSampleProjects';
import { buildSampleStock } from './buildSampleStock';
import { listSamplePhotos } from './listSamplePhotos';
import { buildShops } from './sampleRecord';

/** Returns the sample stash as record type → records, with two years of history up to `nowMs`. */
export function buildSampleStash(nowMs) {
  const context = { nowMs, photos: listSamplePhotos(nowMs) };
  return {
    directoryEntry: buildShops(nowMs),
    ...buildSampleStock(context),
    ...buildSampleProjects(context),
  };
}
