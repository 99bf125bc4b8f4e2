import { isRightToLeft, mapLocaleToLanguage } from './languages';

it.each([
  ['tr-TR', 'tr'],
  ['no', 'nb'],
  ['nn-NO', 'nb'],
  ['pt-BR', 'pt'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['iw_IL', 'he'],
  ['fil-PH', 'tl'],
  ['sw-KE', 'en'],
])('maps the locale %s to %s', (languageTag, expectedCode) => {
  expect(mapLocaleToLanguage(languageTag)).toBe(expectedCode);
});

it('identifies the right-to-left languages', () => {
  expect(
    ['ar', 'en', 'fa', 'he', 'hi', 'ug', 'ur'].filter(isRightToLeft),
  ).toEqual(['ar', 'fa', 'he', 'ug', 'ur']);
});
