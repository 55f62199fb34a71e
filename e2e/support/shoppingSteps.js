import { addShop } from './settingsSteps';

const SWIPE_DISTANCE = 180;

/** Starts and ends on the Shopping tab. `shop` is created if needed; `project` must exist. */
export async function addShoppingItem(
  app,
  { name, kind = 'fabric', amount, price, shop, project },
) {
  await app.pressButton('New shopping item');
  await app.fillField('Name', name);
  await app.getControl('radio', kind === 'fabric' ? 'Fabric' : 'Notion').click();
  await app.fillField('Amount', amount);
  if (price) {
    await app.fillField(/^Price per/, price);
  }
  if (shop) {
    await addShop(app, shop);
  }
  if (project) {
    await app.selectPickerOption('Project', project);
  }
  await app.submitSheet('Add to list');
}

export function getShoppingRow(app, name) {
  return app.page.getByRole('button', { name: `${name}, ` });
}

export function tickShoppingItem(app, name) {
  return app.getControl('checkbox', name).click();
}

/** Drags the row of `name` to the left, which reveals its actions. */
export async function swipeShoppingRow(app, name) {
  const { mouse } = app.page;
  const row = getShoppingRow(app, name);
  // Hovering waits until the row is in view and has stopped moving.
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width - 10;
  const centerY = y + height / 2;
  await mouse.move(startX, centerY);
  await mouse.down();
  await mouse.move(startX - SWIPE_DISTANCE, centerY, { steps: 12 });
  await mouse.up();
}

/** Ends on the stock form, prefilled from the row of `name`. */
export async function openStockForm(app, name) {
  await swipeShoppingRow(app, name);
  await app.pressButton('To stock');
}
