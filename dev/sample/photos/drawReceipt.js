import { formatCalendarDate } from '../../../src/domain/calendarDate';
import { sumDecimals } from '../../../src/domain/decimal';
import { calculateLineAmount } from '../../../src/domain/money';
import { createRandom } from '../createRandom';
import {
  addShadeStops,
  createContext,
  drawText,
  drawWithShadow,
  fillPath,
  fillRectangle,
  listSteps,
} from './canvas';

const WIDTH = 720;
const HEIGHT = 960;
const FONT = '24px monospace';
const PAPER_OUTLINE = `M110 50 ${'l10 -8 l10 8 '.repeat(25)} V910 ${'l-10 8 l-10 -8 '.repeat(25)} Z`;

function formatAmount(amount) {
  return Number(amount).toFixed(2);
}

function drawPaper(context) {
  const creases = context.createLinearGradient(0, 0, 90, HEIGHT);
  fillRectangle(context, '#a98a66', 0, 0, WIDTH, HEIGHT);
  context.translate(-10, 8);
  context.rotate(-0.02);
  drawWithShadow(context, () => fillPath(context, '#fcfaf4', PAPER_OUTLINE));
  fillPath(context, addShadeStops(creases, [-0.01, -0.05, 0, -0.07, 0, -0.04]), PAPER_OUTLINE);
}

function drawAmountLine(context, label, amountText, y, font = FONT) {
  drawText(context, label, 145, y, { font, align: 'left' });
  drawText(context, amountText, 575, y, { font, align: 'right' });
}

function drawBarcode(context) {
  const random = createRandom(1);
  for (const x of listSteps(210, 510, 8)) {
    fillRectangle(context, '#33373d', x, 800, random.getInteger(2, 6), 64);
  }
}

export function drawReceipt({ shop, date, rows }) {
  const context = createContext(WIDTH, HEIGHT);
  const amounts = rows.map(({ quantity, unitPrice }) =>
    calculateLineAmount(quantity, unitPrice, 2),
  );
  const drawCenteredLine = (text, y, font = FONT) =>
    drawText(context, text, WIDTH / 2, y, { font });
  const totalY = 350 + rows.length * 84;

  drawPaper(context);
  drawCenteredLine(shop.toUpperCase(), 135, 'bold 44px monospace');
  drawCenteredLine('Fabrics and haberdashery', 178);
  drawCenteredLine(formatCalendarDate(date), 214);
  drawCenteredLine('-'.repeat(30), 258);
  rows.forEach(({ name, quantity, unitPrice }, index) => {
    const y = 305 + index * 84;
    drawAmountLine(context, name, formatAmount(amounts[index]), y);
    drawAmountLine(context, `  ${quantity} x ${formatAmount(unitPrice)}`, '', y + 32);
  });
  drawCenteredLine('-'.repeat(30), totalY - 52);
  drawAmountLine(
    context,
    'TOTAL',
    `€${formatAmount(sumDecimals(amounts))}`,
    totalY,
    'bold 34px monospace',
  );
  drawCenteredLine('Thank you, and happy sewing', 755);
  drawBarcode(context);
  return context.canvas;
}
