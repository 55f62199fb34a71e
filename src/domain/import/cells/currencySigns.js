const CURRENCIES_BY_SIGN = {
  '€': ['EUR'],
  '£': ['GBP', 'EGP', 'GIP'],
  $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP'],
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  R$: ['BRL'],
  '¥': ['JPY', 'CNY'],
  '￥': ['JPY', 'CNY'],
  円: ['JPY'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₽': ['RUB'],
  РУБ: ['RUB', 'BYN'],
  '₴': ['UAH'],
  '₸': ['KZT'],
  '₺': ['TRY'],
  '₪': ['ILS'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
  ZŁ: ['PLN'],
  KČ: ['CZK'],
  FR: ['CHF'],
};

const KNOWN_SIGNS = new Set(Object.entries(CURRENCIES_BY_SIGN).flat(2));
const CURRENCY_CODE = /^[A-Z]{3}$/;

/** Returns `text` as an uppercase sign or code of a common currency, or `undefined`. */
export function findCurrencySign(text) {
  const sign = text.toUpperCase().replace(/\.$/, '');
  return KNOWN_SIGNS.has(sign) ? sign : undefined;
}

/** Like `findCurrencySign`, but also takes any three capitals as an ISO 4217 code. */
export function findCurrencySignOrCode(text) {
  return CURRENCY_CODE.test(text) ? text : findCurrencySign(text);
}

/** True when two signs or codes can stand for the same currency. */
export function isSameCurrency(first, second) {
  const listCurrencies = (sign) => CURRENCIES_BY_SIGN[sign] ?? [sign];
  return listCurrencies(first).some((currency) => listCurrencies(second).includes(currency));
}
