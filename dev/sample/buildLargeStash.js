import { groupByField } from '../../src/domain/grouping';
import { FABRIC_COUNTS, generateStash } from './generateStash';
import { listSamplePhotos } from './listSamplePhotos';

/** Returns a generated stash of the usual size, whose records share the sample's photos. */
export function buildLargeStash(nowMs) {
  const stash = generateStash({ fabricCount: FABRIC_COUNTS.usual, nowMs });
  const photosBySubject = groupByField(listSamplePhotos(nowMs), 'subject');

  function getPhotoId(type, index) {
    const photos = photosBySubject.get(type);
    return photos[index % photos.length].id;
  }

  function attachPhotos(type) {
    return stash[type].map((record, index) => ({ ...record, photoIds: [getPhotoId(type, index)] }));
  }

  return {
    ...stash,
    fabric: attachPhotos('fabric'),
    notion: attachPhotos('notion'),
    project: attachPhotos('project'),
    pattern: stash.pattern.map((record, index) => ({
      ...record,
      photoId: getPhotoId('pattern', index),
    })),
  };
}
