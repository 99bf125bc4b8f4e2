import { LANGUAGE_CODES } from '../../constants/languages';
import { getPrompts } from './getPrompts';

it.each(LANGUAGE_CODES)('has every prompt in %s', language => {
  expect(Object.keys(getPrompts(language))).toEqual([
    'holdToSpeak',
    'listening',
    'instruction',
    'notHeard',
    'type',
    'translate',
    'notTranslated',
    'retry',
  ]);
});
