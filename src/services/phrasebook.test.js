import { selectPhrasebookLanguages } from './phrasebook';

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
