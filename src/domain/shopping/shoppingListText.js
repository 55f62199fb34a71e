import { isPositive } from '../decimal';
import { joinDetails } from '../text';
import { calculateEstimatedPrice, listOpenItems } from './shoppingTotals';

/**
 * Formats the open items of `groups` as plain text. A price of 0 means "not entered" and is omitted.
 *
 * @param {{ groups: import('./shoppingGroups').ShoppingGroup[], total: string }} shoppingList
 */
export function formatShoppingListText(
  { groups, total },
  { formatters, currencyDecimals, getShopName },
) {
  function formatItem(shoppingItem) {
    const price = calculateEstimatedPrice(shoppingItem, currencyDecimals);
    const details = joinDetails([
      formatters.formatQuantity(shoppingItem.amount, shoppingItem.unit),
      getShopName(shoppingItem.shopId),
      isPositive(price) && formatters.formatMoney(price),
    ]);
    return `- ${shoppingItem.name}: ${details}`;
  }

  const paragraphs = ['Shopping list'];
  for (const group of groups) {
    const openItems = listOpenItems(group.shoppingItems);
    if (openItems.length > 0) {
      paragraphs.push([group.name, ...openItems.map(formatItem)].join('\n'));
    }
  }
  if (isPositive(total)) {
    paragraphs.push(`Total to pay: ${formatters.formatMoney(total)}`);
  }
  return paragraphs.join('\n\n');
}
