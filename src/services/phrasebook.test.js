import {
  listPhrasebookItems,
  searchPhrasebookItems,
  selectPhrasebookLanguages,
} from './phrasebook';

it.each([
  ['de', 'tr', { reader: 'de', listener: 'tr' }],
  ['tr', 'ja', { reader: 'tr', listener: 'ja' }],
  ['fi', 'tr', { reader: 'en', listener: 'tr', missingLanguage: 'fi' }],
  ['tr', 'el', { reader: 'tr', listener: 'en', missingLanguage: 'el' }],
  ['en', 'en', { reader: 'en', listener: 'tr' }],
])(
  'selects the languages for the pair %s to %s',
  (source, target, expected) => {
    expect(selectPhrasebookLanguages(source, target)).toEqual(expected);
  },
);

it.each(['peanut allergy', 'PEANUTS?', 'fıstık alerjisi'])(
  'finds the peanut allergy phrase with the query %j',
  query => {
    const items = listPhrasebookItems({ reader: 'en', listener: 'tr' });

    expect(
      searchPhrasebookItems(items, query).map(item => item.text),
    ).toContain('Yer fıstığına alerjim var.');
  },
);
