import { createRandom } from '../createRandom';
import {
  drawTransformed,
  fillEllipse,
  fillRectangle,
  listSteps,
  strokePath,
  TILE_SIZE,
} from './canvas';

/** Draws one band along the warp and one along the weft. */
function drawCrossedBands(tile, color, offset, width) {
  fillRectangle(tile, color, offset, 0, width, TILE_SIZE);
  fillRectangle(tile, color, 0, offset, TILE_SIZE, width);
}

/**
 * Calls `drawMotif(random)` at each point of a half-drop grid. A motif beyond one edge has the seed
 * of its counterpart at the opposite edge, so that the tile repeats without a seam.
 */
function repeatMotif(tile, spacing, drawMotif) {
  for (const y of listSteps(-spacing, TILE_SIZE + spacing, spacing / 2)) {
    for (const x of listSteps(-Math.abs(y % spacing), TILE_SIZE + spacing, spacing)) {
      const position = ((x + TILE_SIZE) % TILE_SIZE) * 31 + ((y + TILE_SIZE) % TILE_SIZE);
      const random = createRandom((position + 97) ** 3);
      drawTransformed(tile, { x, y, rotation: random.getFloat(0, 2 * Math.PI) }, () =>
        drawMotif(random),
      );
    }
  }
}

function drawGingham(tile, [color]) {
  tile.globalAlpha = 0.55;
  listSteps(0, TILE_SIZE, 64).forEach((offset) => drawCrossedBands(tile, color, offset, 32));
}

function drawTartan(tile, [bandColor, firstLineColor, secondLineColor]) {
  tile.globalAlpha = 0.6;
  drawCrossedBands(tile, bandColor, 0, 96);
  drawCrossedBands(tile, bandColor, 112, 12);
  drawCrossedBands(tile, bandColor, 228, 12);
  drawCrossedBands(tile, firstLineColor, 173, 6);
  drawCrossedBands(tile, secondLineColor, 46, 5);
}

function drawStripes(tile, [color]) {
  listSteps(0, TILE_SIZE, 64).forEach((y) => fillRectangle(tile, color, 0, y, TILE_SIZE, 24));
}

function drawTicking(tile, [color]) {
  for (const x of listSteps(20, TILE_SIZE, 64)) {
    strokePath(tile, color, 14, `M${x} 0 V${TILE_SIZE}`);
    strokePath(tile, color, 3, `M${x - 13} 0 V${TILE_SIZE} M${x + 13} 0 V${TILE_SIZE}`);
  }
}

function drawHerringbone(tile, [color]) {
  for (const y of listSteps(-48, TILE_SIZE + 16, 16)) {
    strokePath(tile, color, 5, `M0 ${y} ${'l32 32 m0 8 l32 -32 m0 -8 '.repeat(TILE_SIZE / 64)}`);
  }
}

function drawDots(tile, [color]) {
  repeatMotif(tile, 64, () => fillEllipse(tile, color, 0, 0, 8));
}

function drawFloral(tile, [leafColor, firstPetalColor, secondPetalColor, centerColor]) {
  repeatMotif(tile, 128, (random) => {
    const radius = random.getFloat(11, 16);
    const petalColor = random.pickElement([firstPetalColor, secondPetalColor]);
    strokePath(tile, leafColor, 2, 'M-34 -24 Q0 -8 40 22');
    fillEllipse(tile, leafColor, 34, 4, 14, 5.5, -0.4);
    fillEllipse(tile, leafColor, 20, 28, 13, 5, 1.5);
    fillEllipse(tile, secondPetalColor, -36, -25, 6);
    for (const angle of listSteps(0, 6.2, Math.PI / 4)) {
      const [x, y] = [radius * Math.cos(angle), radius * Math.sin(angle)];
      fillEllipse(tile, petalColor, x, y, radius * 0.8, radius * 0.4, angle);
    }
    fillEllipse(tile, centerColor, 0, 0, radius * 0.48);
  });
}

function drawLeaves(tile, colors) {
  repeatMotif(tile, 128, (random) => {
    const color = random.pickElement(colors);
    strokePath(tile, color, 2, 'M0 -40 V42');
    for (const y of listSteps(-32, 30, 12)) {
      const length = 10 + y / 9;
      fillEllipse(tile, color, -length, y, length, 3.6, 0.6);
      fillEllipse(tile, color, length, y, length, 3.6, -0.6);
    }
  });
}

/** Print name → `draw(tile, colors)`, which draws over the tile's background color. */
export const PRINTS = {
  solid() {},
  dots: drawDots,
  floral: drawFloral,
  gingham: drawGingham,
  herringbone: drawHerringbone,
  leaves: drawLeaves,
  stripes: drawStripes,
  tartan: drawTartan,
  ticking: drawTicking,
};
