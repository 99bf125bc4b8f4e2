import { convertToUpperCase, countCharacters, foldText } from './text';

it.each([
  ['Işık', 'isik'],
  ['İSTANBUL', 'istanbul'],
  ['  Türkçe\u00a0 dil ', 'turkce dil'],
  ['I’m', "i'm"],
  ['한국어', '한국어'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it.each([
  ['Çeviri', 'tr', 'ÇEVİRİ'],
  ['English', 'en', 'ENGLISH'],
])('upper-cases %s by the rules of %s', (text, language, expected) => {
  expect(convertToUpperCase(text, language)).toBe(expected);
});

it('counts an emoji as one character', () => {
  expect(countCharacters('a😊')).toBe(2);
});
