import { createPhotoContext, fillRectangle } from './canvas';
import { drawButtons, drawRings, drawSnaps, drawZip } from './fasteners';
import { createTexturePattern, drawPins, drawSpool, drawTape } from './haberdashery';

const SHAPES = {
  buttons: drawButtons,
  pins: drawPins,
  rings: drawRings,
  snaps: drawSnaps,
  spool: drawSpool,
  tape: drawTape,
  zip: drawZip,
};

export function drawNotion({ shape, palette }) {
  const context = createPhotoContext('#e9e0d0');
  fillRectangle(context, createTexturePattern(context, 'linen'), 0, 0, 100, 100);
  SHAPES[shape](context, palette);
  return context.canvas;
}
