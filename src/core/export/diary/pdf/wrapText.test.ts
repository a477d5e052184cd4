import fc from 'fast-check';
import { wrapText } from './wrapText';

test('breaks between words', () => {
  expect(wrapText('aaa bbb ccc', 4.5)).toEqual(['aaa bbb ', 'ccc']);
});

test('breaks inside a word that is wider than a line', () => {
  expect(wrapText('a WWWWW', 3.1)).toEqual(['a ', 'WWW', 'WW']);
});

test('counts an empty line', () => {
  expect(wrapText('a\n\nb', 40)).toEqual(['a\n', '\n', 'b']);
});

test('loses no character of any text', () => {
  const property = fc.property(fc.fullUnicodeString({ maxLength: 200 }), (text) => {
    expect(wrapText(text, 5).join('')).toBe(text);
  });

  fc.assert(property, { seed: 1 });
});
