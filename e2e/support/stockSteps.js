/** Ends on the Fabrics list. */
export async function addFabric(app, { name, length, price = '', purchaseDate }) {
  await app.openTab('Fabrics');
  await app.pressButton('New fabric');
  await app.fillField('Name', name);
  await app.fillField('Length bought', length);
  await app.fillField(/^Price per/, price);
  if (purchaseDate) {
    await app.selectDate('Purchase date', purchaseDate);
  }
  await app.pressButton('Save fabric');
  await app.getText(name).waitFor();
}

/** Adds a notion that is counted in pieces. Ends on the Notions list. */
export async function addNotion(app, { name, amount, price = '', lowThreshold = '' }) {
  await app.openTab('Notions');
  await app.pressButton('New notion');
  await app.fillField('Name', name);
  await app.fillField('Amount bought', amount);
  await app.fillField('Price per piece', price);
  await app.fillField('Low-stock level', lowThreshold);
  await app.pressButton('Save notion');
  await app.getText(name).waitFor();
}

/** Starts and ends on the form of a fabric or notion. */
export async function attachReceipt(app, filePath) {
  await app.chooseFiles('Add receipt from library', filePath);
  await app.getButton(/^Receipt 1/).waitFor();
}
