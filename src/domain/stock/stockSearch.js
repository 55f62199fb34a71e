import { containsAllWords, normalizeSearchText, splitSearchWords } from '../search';

// Records are immutable, so their normalized text is computed once and not on each keystroke.
const searchKeysByRecord = new WeakMap();

function getSearchKeys(record) {
  let keys = searchKeysByRecord.get(record);
  if (!keys) {
    const fibres = (record.composition ?? []).map(({ fibre }) => fibre);
    keys = {
      text: normalizeSearchText([record.name, record.storagePlace, ...fibres].join(' ')),
      articleNo: normalizeSearchText(record.articleNo ?? ''),
    };
    searchKeysByRecord.set(record, keys);
  }
  return keys;
}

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

/** Finds the item whose whole article number is `articleNo`, ignoring case. */
export function findByArticleNo(stockItems, articleNo) {
  const key = normalizeSearchText(articleNo);
  return key === ''
    ? undefined
    : stockItems.find(({ record }) => getSearchKeys(record).articleNo === key);
}
