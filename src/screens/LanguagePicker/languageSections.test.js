import { listLanguageSections, searchLanguages } from './languageSections';

it.each([
  ['turkce', 'tr'],
  ['almanca', 'de'],
  ['Deutsch', 'de'],
  [' INGILIZCE ', 'en'],
  ['japanse', 'ja'],
  ['русский', 'ru'],
  ['de', 'de'],
])('ranks first for "%s" the language %s', (query, expectedCode) => {
  expect(searchLanguages(query)[0].code).toBe(expectedCode);
});

it('lists the recent, the popular and then all languages', () => {
  const sections = listLanguageSections({
    recentCodes: ['en', 'de', 'en'],
    interfaceLanguage: 'en',
  });

  expect(sections.map(({ key, data }) => [key, data.length])).toEqual([
    ['recent', 2],
    ['popular', 19],
    ['all', 58],
  ]);
});

it('sorts by the name in the interface language', () => {
  const [, popular] = listLanguageSections({
    recentCodes: [],
    interfaceLanguage: 'tr',
  });

  expect(
    popular.data.slice(0, 3).map(language => language.turkishName),
  ).toEqual(['Almanca', 'Arapça', 'Çince']);
});
