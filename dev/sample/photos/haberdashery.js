import { createRandom } from '../createRandom';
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
import { getTextureTile } from './textures';

/** Returns a fill style with the threads of `textureName`, for a context of 100 × 100 units. */
export function createTexturePattern(context, textureName) {
  const pattern = context.createPattern(getTextureTile(textureName), 'repeat');
  pattern.setTransform(new DOMMatrix().scale(100 / context.canvas.width));
  return pattern;
}

/** Draws a strip along the x axis, long enough to cross the photo at any angle. */
export function drawWovenStrip(context, [color, stripeColor], width) {
  const bounds = [-90, -width / 2, 180, width];
  const gradient = context.createLinearGradient(-70, 0, 70, 0);
  const stitchOffset = width / 2 - 2;
  drawWithShadow(context, () => fillRectangle(context, color, ...bounds));
  fillRectangle(context, stripeColor, -90, -width / 6, 180, width / 3);
  fillRectangle(context, createTexturePattern(context, 'twill'), ...bounds);
  fillRectangle(context, addShadeStops(gradient, [-0.16, 0.1, -0.08, 0.12, -0.16]), ...bounds);
  context.setLineDash([1.6, 1.2]);
  strokePath(context, getShade(-0.22), 0.4, `M-90 ${stitchOffset} h180 M-90 ${-stitchOffset} h180`);
  context.setLineDash([]);
}

export function drawTape(context, palette) {
  const positions = [
    { x: 50, y: 72, rotation: 0.25 },
    { x: 48, y: 44, rotation: -0.75 },
  ];
  for (const position of positions) {
    drawTransformed(context, position, () => drawWovenStrip(context, palette, 28));
  }
}

export function drawSpool(context, [color]) {
  const random = createRandom(1);
  const spool =
    'M-24 -37 H24 Q26 -33 23 -30 L18 -27 V27 L23 30 Q26 33 24 37 H-24 Q-26 33 -23 30 L-18 27 V-27 L-23 -30 Q-26 -33 -24 -37 Z';
  const thread = 'M-19 -28 H19 Q22 0 19 28 H-19 Q-22 0 -19 -28 Z';
  drawTransformed(context, { x: 47, y: 50, rotation: 0.25 }, () => {
    const shading = addShadeStops(
      context.createLinearGradient(-24, 0, 24, 0),
      [-0.3, 0.28, 0.02, -0.14, -0.45],
    );
    drawWithShadow(context, () => {
      strokePath(context, color, 0.8, 'M19 5 C48 0 22 30 38 32 S52 14 62 24');
      fillPath(context, '#d0a872', spool);
    });
    fillPath(context, shading, spool);
    fillPath(context, color, thread);
    context.clip(new Path2D(thread));
    for (const y of listSteps(-30, 30, 0.9)) {
      strokePath(context, getShade(random.getFloat(-0.25, -0.06)), 0.3, `M-22 ${y} q22 2.5 44 1`);
    }
    fillPath(context, shading, thread);
  });
}

export function drawPins(context, colors) {
  const random = createRandom(5);
  for (let pinIndex = 0; pinIndex < 16; pinIndex += 1) {
    const x = 18 + (pinIndex % 4) * 21 + random.getFloat(-7, 7);
    const y = 18 + Math.floor(pinIndex / 4) * 21 + random.getFloat(-7, 7);
    drawTransformed(context, { x, y, rotation: random.getFloat(0, 2 * Math.PI) }, () => {
      strokePath(context, '#7d8288', 0.9, 'M0 0 H36');
      strokePath(context, getShade(0.8), 0.3, 'M0 0 H35');
    });
    drawWithShadow(context, () => fillEllipse(context, random.pickElement(colors), x, y, 3.6));
    fillEllipse(context, getShade(0.75), x - 1.1, y - 1.2, 1);
  }
}
