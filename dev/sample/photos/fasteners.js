import {
  addShadeStops,
  drawTransformed,
  drawWithShadow,
  fillEllipse,
  fillPath,
  fillRectangle,
  getShade,
  listSteps,
  strokePath,
} from './canvas';
import { drawWovenStrip } from './haberdashery';

const PIECE_POSITIONS = [
  { x: 36, y: 37, scale: 1.1 },
  { x: 77, y: 25, scale: 0.8 },
  { x: 71, y: 68, scale: 1 },
  { x: 27, y: 79, scale: 0.75 },
];

function scatterPieces(context, drawPiece) {
  PIECE_POSITIONS.forEach((position, index) =>
    drawTransformed(context, position, () => drawPiece(index)),
  );
}

/** Shades a disc from its top left to its bottom right. */
function shadeDisc(context, radius, amounts) {
  const gradient = context.createLinearGradient(-radius, -radius, radius, radius);
  fillEllipse(context, addShadeStops(gradient, amounts), 0, 0, radius);
}

export function drawButtons(context, [color]) {
  scatterPieces(context, (index) => {
    drawWithShadow(context, () => fillEllipse(context, color, 0, 0, 20));
    shadeDisc(context, 20, [0.5, 0.02, -0.4]);
    fillEllipse(context, color, 0, 0, 15.5);
    shadeDisc(context, 15.5, [-0.5, -0.08, 0.45]);
    fillEllipse(context, color, 0, 0, 14);
    shadeDisc(context, 14, [-0.16, 0.01, 0.16]);
    strokePath(context, getShade(0.55), 0.9, 'M-16.5 -7 A18 18 0 0 1 -6 -17');
    for (const quadrant of [0, 1, 2, 3]) {
      const angle = 0.8 + index + (quadrant * Math.PI) / 2;
      const [x, y] = [5.5 * Math.cos(angle), 5.5 * Math.sin(angle)];
      fillEllipse(context, getShade(0.4), x + 0.3, y + 0.4, 2.2);
      fillEllipse(context, '#4a4036', x, y, 2);
    }
  });
}

export function drawSnaps(context, [color]) {
  scatterPieces(context, () => {
    drawWithShadow(context, () => fillEllipse(context, color, 0, 0, 18));
    [18, 13, 11, 6, 4.5].forEach((radius, index) => {
      const isRaised = index % 2 === 0;
      fillEllipse(context, color, 0, 0, radius);
      shadeDisc(context, radius, isRaised ? [0.2, 0.65, 0.02, -0.35, 0.2] : [-0.65, -0.25, 0.5]);
    });
  });
}

export function drawRings(context, [color]) {
  const outline = 'M-15 -12 H15 V0 A15 15 0 0 1 -15 0 Z';
  scatterPieces(context, (index) => {
    context.rotate(index * 1.3 - 0.3);
    drawWithShadow(context, () => strokePath(context, '#6f747a', 4.4, outline));
    strokePath(context, color, 3.2, outline);
    context.translate(-0.4, -0.5);
    strokePath(context, getShade(0.8), 0.9, outline);
  });
}

export function drawZip(context, [tapeColor, teethColor]) {
  const slider = 'M-24 -8 Q-16 -10 -8 -5 V5 Q-16 10 -24 8 Z';
  const pullTab = 'M-18 -3 L8 3 Q12 9 5 13 L-19 3 Z M0 4 L-1 7.5 L5 10 L6.5 5.5 Z';
  drawTransformed(context, { x: 50, y: 50, rotation: 0.9 }, () => {
    drawWovenStrip(context, [tapeColor, tapeColor], 40);
    fillRectangle(context, getShade(-0.45), -80, -3, 160, 6);
    listSteps(-80, 80, 2.5).forEach((x, index) => {
      const y = index % 2 === 0 ? -5 : -1.5;
      fillRectangle(context, teethColor, x, y, 2, 6.5);
      fillRectangle(context, getShade(0.5), x, y, 0.6, 6.5);
    });
    for (const part of [slider, pullTab]) {
      const gradient = context.createLinearGradient(0, -10, 0, 13);
      drawWithShadow(context, () => fillPath(context, teethColor, part));
      fillPath(context, addShadeStops(gradient, [-0.25, 0.45, -0.2]), part);
      strokePath(context, getShade(-0.35), 0.4, part);
    }
  });
}
