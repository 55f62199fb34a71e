import { memoizeByIdentity } from '../memoizeByIdentity';
import { containsAllWords, normalizeSearchText, splitSearchWords } from '../search';

const getSearchKeys = memoizeByIdentity((record) => {
  const fibres = (record.composition ?? []).map(({ fibre }) => fibre);
  return {
    text: normalizeSearchText([record.name, record.storagePlace, ...fibres].join(' ')),
    articleNo: normalizeSearchText(record.articleNo ?? ''),
  };
});

/**
 * Returns the `stockItems` whose article number starts with `query`, or whose name, storage place
 * and fibres contain every word of it.
 */
export function searchStockItems(stockItems, query) {
  const words = splitSearchWords(query);
  if (words.length === 0) {
    return stockItems;
  }
  const prefix = words.join(' ');
  return stockItems.filter(({ record }) => {
    const { text, articleNo } = getSearchKeys(record);
    return articleNo.startsWith(prefix) || containsAllWords(text, words);
  });
}

/** An EAN-13 with a leading zero is a UPC-A barcode, which the scanner reports without it. */
function removeEanPadding(articleNo) {
  return articleNo.replace(/^0(?=\d{12}$)/, '');
}

/** Finds the item whose whole article number is `articleNo`, ignoring case. */
export function findByArticleNo(stockItems, articleNo) {
  const key = removeEanPadding(normalizeSearchText(articleNo));
  return key === ''
    ? undefined
    : stockItems.find(({ record }) => removeEanPadding(getSearchKeys(record).articleNo) === key);
}
