import { formatSize } from '../../../src/domain/sizes';
import {
  createPhotoContext,
  drawText,
  drawTransformed,
  drawWithShadow,
  fillEllipse,
  fillPath,
  fillRectangle,
  getShade,
  strokePath,
} from './canvas';
import { GARMENTS } from './garments';

const PAPER_COLOR = '#fbf6ea';
const INK_COLOR = '#33373d';
const SMALL_FONT = '3.2px sans-serif';

/** Each row has a value for the smallest size, and an increment per size. */
const SIZE_CHART_ROWS = [
  { label: 'Bust', start: 82, increment: 5, decimals: 0 },
  { label: 'Waist', start: 64, increment: 5, decimals: 0 },
  { label: 'Hip', start: 89, increment: 5, decimals: 0 },
  { label: 'Length', start: 108, increment: 1, decimals: 0 },
  { label: 'Fabric', start: 2.6, increment: 0.1, decimals: 1 },
];

function createEnvelopeContext({ name, source, color }) {
  const context = createPhotoContext('#ddd2bf');
  drawWithShadow(context, () => fillRectangle(context, PAPER_COLOR, 15, 5, 70, 90));
  fillRectangle(context, color, 15, 5, 70, 11);
  drawText(context, source.toUpperCase(), 50, 12, {
    font: 'bold 4px sans-serif',
    color: PAPER_COLOR,
  });
  drawText(context, name, 50, 25, { font: 'bold 6.2px Georgia, serif' });
  return context;
}

export function drawEnvelopeFront({ pattern }) {
  const context = createEnvelopeContext(pattern);
  const { outline, seams, straps = '', buttons = [] } = GARMENTS[pattern.garment];
  fillEllipse(context, `${pattern.color}26`, 50, 57, 27);
  drawTransformed(context, { x: 18, y: 23, scale: 0.64 }, () => {
    strokePath(context, pattern.color, 3, straps);
    fillPath(context, pattern.color, outline);
    strokePath(context, getShade(0.7), 0.5, seams);
    strokePath(context, INK_COLOR, 0.7, outline);
    buttons.forEach((y) => fillEllipse(context, PAPER_COLOR, 50, y, 1.1));
  });
  const sizeText = pattern.sizes.split(',').map(formatSize).join(' · ');
  drawText(context, sizeText, 50, 91, { font: SMALL_FONT });
  return context.canvas;
}

export function drawEnvelopeBack({ pattern }) {
  const context = createEnvelopeContext(pattern);
  const sizes = pattern.sizes.split(',');
  const rows = [
    ['Size', ...sizes.map(formatSize)],
    ...SIZE_CHART_ROWS.map(({ label, start, increment, decimals }) => [
      label,
      ...sizes.map((size, index) => (start + index * increment).toFixed(decimals)),
    ]),
  ];
  rows.forEach(([label, ...cells], rowIndex) => {
    const y = 37 + rowIndex * 8;
    drawText(context, label, 19, y, { font: `bold ${SMALL_FONT}`, align: 'left' });
    cells.forEach((cell, index) =>
      drawText(context, cell, 38 + index * 8, y, { font: SMALL_FONT }),
    );
    strokePath(context, getShade(-0.25), 0.2, `M19 ${y + 3} H81`);
  });
  drawText(context, 'Body in cm, fabric in metres', 50, 89, { font: SMALL_FONT });
  return context.canvas;
}
