import { decodeUtf8 } from './utf8';

test.each([
  [
    'characters of one to four bytes',
    [0x25, 0xc5, 0x9f, 0xe2, 0x82, 0xba, 0xf0, 0x9f, 0x98, 0x8a],
    '%ş₺😊',
  ],
  ['a truncated character', [0xf0, 0x9f, 0x61], '\uFFFD\uFFFDa'],
  ['a continuation byte without a lead byte', [0x61, 0x80], 'a\uFFFD'],
  ['an encoded surrogate', [0xed, 0xa0, 0x80], '\uFFFD\uFFFD\uFFFD'],
])('decodes %s', (_description, bytes, expected) => {
  expect(decodeUtf8(bytes)).toBe(expected);
});
