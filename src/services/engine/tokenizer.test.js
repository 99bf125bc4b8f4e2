import fc from 'fast-check';

import {
  describeWithFlores,
  describeWithModels,
  findModelDirectory,
  readDeviceFiles,
  readFloresSentences,
  runServerModule,
} from '../../../dev/testing/models';
import { createTokenizer } from './tokenizer';

// tr-en has no byte fallback; the others have it.
const DIRECTIONS = [
  'en-tr',
  'tr-en',
  'en-sv',
  'sv-en',
  'en-hi',
  'hi-en',
  'en-fa',
  'fa-en',
  'es-en',
  'fr-en',
];
const UNUSUAL_TEXTS = [
  '',
  ' \t\n ',
  '  repeated \u00A0 spaces\u3000',
  'ＦＵＬＬ ｗｉｄｔｈ ﬁ ½ ㎞ ﷺ ～ ｶﾞ',
  'decomposed: s\u0327 I\u0307 g\u0306 \u1112\u1161\u11AB',
  'control\u0000\u0007\u200B\u200C\uFEFF\uFFFD characters',
  '😊 👨‍👩‍👧 𠮷野家 東京',
  '▁ </s> <unk> <0x41> __source__ __proto__ 100%',
  'a'.repeat(5000),
  ...fc.sample(fc.string({ unit: 'grapheme', maxLength: 40 }), {
    seed: 8,
    numRuns: 300,
  }),
];

for (const direction of DIRECTIONS) {
  describeWithModels([direction], `the ${direction} tokenizer`, () => {
    let tokenizer;

    beforeAll(() => {
      const content = new TextDecoder().decode(
        readDeviceFiles(direction)['vocabulary.json'],
      );
      tokenizer = createTokenizer(JSON.parse(content).source);
    });

    /** Returns the texts that SentencePiece encodes or decodes differently. */
    function findDisagreements(texts) {
      const vocabularyPath = `${findModelDirectory(direction)}/source.spm`;
      const expectedResults = runServerModule(
        ['dev.reference_tokenizer', vocabularyPath],
        texts,
      );
      return texts.filter((text, index) => {
        const expected = expectedResults[index];
        const tokenIds = tokenizer.encodeText(text);
        return (
          tokenIds.join() !== expected.tokenIds.join() ||
          tokenizer.decodeTokens(tokenIds) !== expected.text
        );
      });
    }

    test('agrees with SentencePiece on unusual text', () => {
      expect(findDisagreements(UNUSUAL_TEXTS)).toEqual([]);
    });

    test('treats a lone surrogate as a space', () => {
      expect(tokenizer.decodeTokens(tokenizer.encodeText('a\uD83Db'))).toBe(
        'a b',
      );
    });

    describeWithFlores('on FLORES', () => {
      test('agrees with SentencePiece on every sentence of both languages', () => {
        const sentences = direction.split('-').flatMap(readFloresSentences);

        expect(findDisagreements(sentences)).toEqual([]);
      });
    });
  });
}
