import { weakMapMemoize } from '@reduxjs/toolkit';

import { createContext, fillRectangle, PHOTO_SIZE, TILE_SIZE } from './canvas';
import { PRINTS } from './prints';
import { getTextureTile } from './textures';

/** The direction across the folds of each variant, in radians. */
const FOLD_ANGLES = [0.75, 2.3, 0.35];
const HANGING_FOLD_ANGLE = 0;

/** Returns the height of the folds in pixels, and their slope, at each pixel of a photo. */
const getFoldMap = weakMapMemoize((angle, size) => {
  const heights = new Float32Array(size * size);
  const slopes = new Float32Array(size * size);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  for (let index = 0; index < heights.length; index += 1) {
    const x = index % size;
    const y = Math.floor(index / size);
    const across = x * cosine + y * sine;
    const curve = Math.sin((y * cosine - x * sine) / 210 + across / 260);
    const widePhase = across / 47 + 1.3 * curve;
    const narrowPhase = across / 21 - 1.1 * curve + Math.sin(widePhase);
    heights[index] = 15 * Math.sin(widePhase) + 5 * curve * Math.sin(narrowPhase);
    slopes[index] = 0.6 * Math.cos(widePhase) + 0.5 * curve * Math.cos(narrowPhase);
  }
  return { heights, slopes };
});

function drawTile({ texture, print, palette: [backgroundColor, ...printColors] }) {
  const tile = createContext(TILE_SIZE);
  fillRectangle(tile, backgroundColor, 0, 0, TILE_SIZE, TILE_SIZE);
  PRINTS[print](tile, printColors);
  tile.globalAlpha = 1;
  tile.drawImage(getTextureTile(texture), 0, 0);
  return tile.getImageData(0, 0, TILE_SIZE, TILE_SIZE);
}

function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Fills `image` with the repeating `tile`, displaced by the folds' height and lit by their slope. */
function projectTile(image, tile, { heights, slopes }, { zoom, gloss }) {
  const { data: source, width: tileSize } = tile;
  const { data: target, width } = image;
  const mask = tileSize - 1;
  for (let index = 0; index < heights.length; index += 1) {
    // Adding `tileSize` keeps both coordinates positive.
    const x = ((index % width) + 0.5 * heights[index]) / zoom + tileSize;
    const y = (Math.floor(index / width) + heights[index]) / zoom + tileSize;
    const fractionX = x - Math.floor(x);
    const fractionY = y - Math.floor(y);
    const left = (x & mask) * 4;
    const right = ((x + 1) & mask) * 4;
    const top = (y & mask) * tileSize * 4;
    const bottom = ((y + 1) & mask) * tileSize * 4;
    const slope = slopes[index];
    const brightness = 0.98 + 0.17 * slope - 0.09 * slope * slope + 0.002 * heights[index];
    const highlight = gloss * slope * slope * slope;
    for (let channel = 0; channel < 3; channel += 1) {
      const upper = interpolate(
        source[top + left + channel],
        source[top + right + channel],
        fractionX,
      );
      const lower = interpolate(
        source[bottom + left + channel],
        source[bottom + right + channel],
        fractionX,
      );
      target[index * 4 + channel] = interpolate(upper, lower, fractionY) * brightness + highlight;
    }
    target[index * 4 + 3] = 255;
  }
}

function drawFoldedCloth(cloth, zoom, foldAngle) {
  const context = createContext(PHOTO_SIZE);
  const image = context.createImageData(PHOTO_SIZE, PHOTO_SIZE);
  const gloss = cloth.texture === 'satin' ? 34 : 6;
  projectTile(image, drawTile(cloth), getFoldMap(foldAngle, PHOTO_SIZE), { zoom, gloss });
  context.putImageData(image, 0, 0);
  return context.canvas;
}

export function drawCloth({ cloth, zoom, variant }) {
  return drawFoldedCloth(cloth, zoom, FOLD_ANGLES[variant % FOLD_ANGLES.length]);
}

/** Draws `cloth` with vertical folds, at the scale of a whole garment. */
export function drawHangingCloth(cloth) {
  return drawFoldedCloth(cloth, 0.42, HANGING_FOLD_ANGLE);
}
