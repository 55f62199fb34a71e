import {
  createPhotoContext,
  drawWithShadow,
  fillEllipse,
  fillPath,
  fillRectangle,
  getShade,
  listSteps,
  strokePath,
} from './canvas';
import { drawHangingCloth } from './drawCloth';
import { GARMENTS } from './garments';

const WALL_COLORS = ['#ebe4d8', '#dfe4de', '#e9ddd8'];

function drawWall(context) {
  for (const x of listSteps(10, 100, 20)) {
    fillRectangle(context, getShade(-0.06), x, 0, 0.5, 100);
    fillRectangle(context, getShade(0.35), x + 0.5, 0, 0.3, 100);
  }
  drawWithShadow(context, () => fillEllipse(context, '#a9814f', 50, 7.5, 2));
}

function drawHanger(context) {
  strokePath(context, '#77787c', 0.7, 'M50 15 V11 C54.5 10 54 5 50 5 Q47.4 5 47 7.5');
  strokePath(context, '#bd9260', 2.2, 'M32 22.5 L50 15 L68 22.5');
  strokePath(context, '#a9814f', 1, 'M32 23 H68');
}

function drawFabric(context, { outline, seams }, cloth) {
  context.save();
  context.clip(new Path2D(outline));
  context.drawImage(drawHangingCloth(cloth), 0, 0, 100, 100);
  // Overlapping strokes darken the edge gradually, which makes the garment look rounded.
  [0.6, 2, 4].forEach((lineWidth) => strokePath(context, getShade(-0.06), lineWidth, outline));
  strokePath(context, getShade(-0.08), 1.3, seams);
  strokePath(context, getShade(-0.3), 0.3, seams);
  context.translate(0.4, 0.4);
  strokePath(context, getShade(0.25), 0.2, seams);
  context.restore();
}

export function drawGarment({ garment, cloth, variant }) {
  const context = createPhotoContext(WALL_COLORS[variant % WALL_COLORS.length]);
  const { outline, straps = '', buttons = [] } = GARMENTS[garment];
  const [backgroundColor, strapColor = backgroundColor] = cloth.palette;

  drawWall(context);
  if (garment !== 'tote') {
    drawHanger(context);
  }
  drawWithShadow(context, () => {
    strokePath(context, strapColor, 2.8, straps);
    fillPath(context, backgroundColor, outline);
  });
  drawFabric(context, GARMENTS[garment], cloth);
  for (const y of buttons) {
    fillEllipse(context, getShade(-0.35), 50.2, y + 0.3, 1.1);
    fillEllipse(context, '#ead9ae', 50, y, 1);
  }
  return context.canvas;
}
