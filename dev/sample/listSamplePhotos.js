import { CLOTHS, PHOTO_ZOOM_FACTORS } from './data/cloths';
import { FABRIC_ROWS } from './data/fabrics';
import { NOTION_ROWS } from './data/notions';
import { PATTERN_ROWS } from './data/patterns';
import { PROJECT_MATERIALS, PROJECT_ROWS } from './data/projects';
import { RECEIPT_ROWS, RESTOCK_ROWS } from './data/stockHistory';
import { deriveSampleId, getPastDate } from './sampleRecord';

/**
 * Describes a photo without drawing it. Its other properties are the options of its drawing.
 *
 * @typedef {object} SamplePhoto
 * @property {string} id
 * @property {'fabric' | 'notion' | 'project' | 'pattern' | 'envelopeBack' | 'receipt'} subject
 * @property {object[]} rows The data rows whose records refer to the photo.
 */

function describePhoto(subject, row, options, index = 0) {
  return {
    id: deriveSampleId('photo', [subject, row.name, index]),
    subject,
    rows: [row],
    ...options,
  };
}

function describeFabricPhotos(row, rowIndex) {
  return (PHOTO_ZOOM_FACTORS[row.name] ?? [1]).map((zoom, index) =>
    describePhoto(
      'fabric',
      row,
      { cloth: CLOTHS[row.name], zoom, variant: rowIndex + index },
      index,
    ),
  );
}

function describeProjectPhoto(row, variant) {
  const [fabricName] = Object.keys(PROJECT_MATERIALS[row.name]);
  const { garment } = PATTERN_ROWS.find(({ name }) => name === row.pattern);
  return describePhoto('project', row, { garment, cloth: CLOTHS[fabricName], variant });
}

function describeReceipt({ shop, daysAgo }, nowMs) {
  return {
    id: deriveSampleId('photo', ['receipt', shop, daysAgo]),
    subject: 'receipt',
    rows: [...FABRIC_ROWS, ...NOTION_ROWS, ...RESTOCK_ROWS].filter(
      (row) => row.shop === shop && row.daysAgo === daysAgo,
    ),
    shop,
    date: getPastDate(nowMs, daysAgo),
  };
}

/** @returns {SamplePhoto[]} */
export function listSamplePhotos(nowMs) {
  return [
    ...FABRIC_ROWS.filter(({ name }) => name in CLOTHS).flatMap(describeFabricPhotos),
    ...NOTION_ROWS.filter(({ shape }) => shape).map((row) =>
      describePhoto('notion', row, { shape: row.shape, palette: row.palette.split(' ') }),
    ),
    ...PROJECT_ROWS.filter(({ status }) => status === 'completed').map(describeProjectPhoto),
    ...PATTERN_ROWS.map((row) => describePhoto('pattern', row, { pattern: row })),
    describePhoto('envelopeBack', PATTERN_ROWS[0], { pattern: PATTERN_ROWS[0] }),
    ...RECEIPT_ROWS.map((row) => describeReceipt(row, nowMs)),
  ];
}

export function findPhotoIds(photos, subject, row) {
  return photos
    .filter((photo) => photo.subject === subject && photo.rows.includes(row))
    .map(({ id }) => id);
}
