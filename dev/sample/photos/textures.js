import { weakMapMemoize } from '@reduxjs/toolkit';

import { createRandom } from '../createRandom';
import {
  addShadeStops,
  createContext,
  fillRectangle,
  getShade,
  listSteps,
  strokePath,
  TILE_SIZE,
} from './canvas';

function drawNoise(tile, random, maxAlpha) {
  const image = tile.createImageData(TILE_SIZE, TILE_SIZE);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    image.data.fill(random.getBoolean(0.5) ? 255 : 0, offset, offset + 3);
    image.data[offset + 3] = random.getFloat(0, 255 * maxAlpha);
  }
  tile.putImageData(image, 0, 0);
}

function drawPlainWeave(tile, random) {
  drawNoise(tile, random, 0.08);
  for (const offset of listSteps(0, TILE_SIZE, 2)) {
    const sign = offset % 4 === 0 ? 1 : -1;
    fillRectangle(tile, getShade(sign * random.getFloat(0, 0.06)), offset, 0, 2, TILE_SIZE);
    fillRectangle(tile, getShade(sign * random.getFloat(0, 0.06)), 0, offset, TILE_SIZE, 2);
  }
}

function drawLinen(tile, random) {
  drawPlainWeave(tile, random);
  for (let slubIndex = 0; slubIndex < 900; slubIndex += 1) {
    const start = `M${random.getInteger(-40, TILE_SIZE)} ${random.getInteger(-40, TILE_SIZE)}`;
    const line = `${random.pickElement(['h', 'v'])}${random.getInteger(8, 50)}`;
    strokePath(tile, getShade(random.getFloat(-0.1, 0.18)), 1.6, `${start} ${line}`);
  }
}

function drawTwill(tile, random) {
  drawNoise(tile, random, 0.17);
  for (const x of listSteps(-8, 2 * TILE_SIZE + 8, 8)) {
    strokePath(tile, getShade(0.12), 2, `M${x} -4 l-264 264`);
    strokePath(tile, getShade(-0.13), 2, `M${x + 4} -4 l-264 264`);
  }
}

function drawCord(tile, random) {
  drawNoise(tile, random, 0.11);
  for (const x of listSteps(0, TILE_SIZE, 16)) {
    const gradient = tile.createLinearGradient(x, 0, x + 16, 0);
    fillRectangle(
      tile,
      addShadeStops(gradient, [-0.4, 0.05, 0.12, -0.08, -0.4]),
      x,
      0,
      16,
      TILE_SIZE,
    );
  }
}

function drawKnit(tile, random) {
  drawNoise(tile, random, 0.07);
  for (const x of listSteps(0, TILE_SIZE, 8)) {
    fillRectangle(tile, getShade(-0.09), x, 0, 1.5, TILE_SIZE);
    for (const y of listSteps(-4, TILE_SIZE, 4)) {
      strokePath(tile, getShade(random.getFloat(-0.12, 0.14)), 1.6, `M${x + 1.5} ${y} l3 5 l3 -5`);
    }
  }
}

const TEXTURES = {
  brushed: (tile, random) => drawNoise(tile, random, 0.2),
  cord: drawCord,
  knit: drawKnit,
  linen: drawLinen,
  plain: drawPlainWeave,
  satin: (tile, random) => drawNoise(tile, random, 0.025),
  twill: drawTwill,
};

/** Returns a translucent tile with the highlights and shadows of the threads of `textureName`. */
export const getTextureTile = weakMapMemoize((textureName) => {
  const tile = createContext(TILE_SIZE);
  TEXTURES[textureName](tile, createRandom(1));
  return tile.canvas;
});
