/** The icon that stands for each record type throughout the app. */
export const RECORD_ICONS = {
  fabric: 'layers-triple-outline',
  notion: 'sewing-button',
  project: 'hanger',
  pattern: 'content-cut',
  shoppingItem: 'basket-outline',
};
