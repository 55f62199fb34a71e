/** The edge of a square photo, in pixels. */
export const PHOTO_SIZE = 512;

/** The edge of a repeating cloth tile, in pixels. A power of two, so that a bit mask wraps it. */
export const TILE_SIZE = 256;

export function createContext(width, height = width) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // Every canvas is read back, which is slow from GPU memory.
  return canvas.getContext('2d', { willReadFrequently: true });
}

/** Returns a photo filled with `backgroundColor`, whose coordinates run from 0 to 100. */
export function createPhotoContext(backgroundColor) {
  const context = createContext(PHOTO_SIZE);
  context.scale(PHOTO_SIZE / 100, PHOTO_SIZE / 100);
  Object.assign(context, { lineCap: 'round', lineJoin: 'round' });
  fillRectangle(context, backgroundColor, 0, 0, 100, 100);
  return context;
}

/** Returns translucent white for a positive `amount` and black for a negative one (−1 to 1). */
export function getShade(amount) {
  return amount > 0 ? `rgba(255, 255, 255, ${amount})` : `rgba(0, 0, 0, ${-amount})`;
}

/** Adds evenly spaced stops of `getShade(amount)` to `gradient`, and returns it. */
export function addShadeStops(gradient, amounts) {
  amounts.forEach((amount, index) =>
    gradient.addColorStop(index / (amounts.length - 1), getShade(amount)),
  );
  return gradient;
}

export function fillRectangle(context, style, x, y, width, height) {
  context.fillStyle = style;
  context.fillRect(x, y, width, height);
}

export function fillEllipse(context, style, x, y, radiusX, radiusY = radiusX, rotation = 0) {
  context.fillStyle = style;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
  context.fill();
}

export function fillPath(context, style, svgPath) {
  context.fillStyle = style;
  context.fill(new Path2D(svgPath));
}

export function strokePath(context, style, lineWidth, svgPath) {
  Object.assign(context, { strokeStyle: style, lineWidth });
  context.stroke(new Path2D(svgPath));
}

export function drawText(context, text, x, y, { font, color = '#33373d', align = 'center' }) {
  Object.assign(context, { font, fillStyle: color, textAlign: align });
  context.fillText(text, x, y);
}

export function drawTransformed(context, { x = 0, y = 0, rotation = 0, scale = 1 }, draw) {
  context.save();
  context.translate(x, y);
  context.rotate(rotation);
  context.scale(scale, scale);
  draw();
  context.restore();
}

export function drawWithShadow(context, draw) {
  context.save();
  Object.assign(context, {
    shadowColor: 'rgba(50, 35, 20, 0.35)',
    shadowBlur: 14,
    shadowOffsetX: 5,
    shadowOffsetY: 8,
  });
  draw();
  context.restore();
}

/** Returns `start`, `start + step`, … below `end`. */
export function listSteps(start, end, step) {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}
