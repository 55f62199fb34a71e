import { escapeCellText, unescapeCellText } from './textEscaping';

test.each([
  '=1+1',
  '+ lining',
  '-ish grey',
  '@home',
  '=A1\nsecond line',
  '0042',
  '4006381333931',
  '10-12',
  '12E3',
])('escapes %j', (text) => {
  expect(escapeCellText(text)).toBe(`'${text}`);
});

test.each(['Linen', 'LN-2041', '2041', "'70s floral"])('leaves %j unchanged', (text) => {
  expect(escapeCellText(text)).toBe(text);
});

test.each(['=1+1', "'=1+1", "''0042", "'70s floral"])('restores %j after escaping it', (text) => {
  expect(unescapeCellText(escapeCellText(text))).toBe(text);
});
