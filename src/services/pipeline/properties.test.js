import fc from 'fast-check';

import diacritics from '../../../server/lisan/data/turkish_diacritics.json';
import vectors from '../../../server/tests/vectors/text_pipeline.json';
import { translateTexts } from '.';

const { fragments, tokens, directions, unspacedCharacters } =
  vectors.propertyInputs;
const anyLine = fc.string({
  unit: fc.constantFrom(...fragments),
  maxLength: 30,
  size: 'max',
});
const anyDirection = fc.constantFrom(...directions);

function checkProperty(...parameters) {
  return fc.assert(fc.asyncProperty(...parameters), {
    seed: 1,
    numRuns: 150,
    endOnFailure: true,
  });
}

async function translateText(
  text,
  [source, target],
  translateSentence = String,
) {
  const translateSentences = async sentences =>
    sentences.map(translateSentence);
  const [result] = await translateTexts({
    texts: [text],
    source,
    target,
    translateSentences,
    diacritics,
  });
  return result.translatedText;
}

it('gives the model only short printable sentences', () => {
  const anyText = fc.oneof(
    anyLine,
    fc.string({ unit: 'binary', maxLength: 600, size: 'max' }),
  );

  return checkProperty(anyText, anyDirection, async (text, direction) => {
    await translateText(text, direction, sentence => {
      const withoutPlaceholders = sentence.replace(/ ?Z\d+ ?/g, '_');
      expect(withoutPlaceholders).toMatch(/^[^\p{Cc}\p{Cs}]{1,450}$/u);
      return sentence;
    });
  });
});

it('keeps the line count', () =>
  checkProperty(
    fc.array(anyLine, { minLength: 1, maxLength: 5 }),
    anyDirection,
    async (lines, direction) => {
      const translation = await translateText(lines.join('\n'), direction);

      expect(translation.split('\n')).toHaveLength(lines.length);
    },
  ));

it('gives the same result in any encoding', () =>
  checkProperty(
    fc.tuple(anyLine, anyLine),
    anyDirection,
    async (lines, direction) => {
      const text = lines.join('\n').replaceAll('\u0307', '');
      const variant = text
        .normalize('NFD')
        .replaceAll(' ', '\u00a0')
        .replace('\n', '\r\n');

      expect(await translateText(variant, direction)).toBe(
        await translateText(text, direction),
      );
    },
  ));

it.each([
  ['copies', sentence => sentence],
  ['doubles', sentence => `${sentence} or ${sentence}`],
  ['loses', () => 'lost'],
])(
  'keeps a protected token once when the model %s it',
  (_, translateSentence) =>
    checkProperty(
      anyLine,
      fc.constantFrom(...tokens),
      anyDirection,
      async (line, token, direction) => {
        const text = `${line} to ${token} and ${line}`;

        const translation = await translateText(
          text,
          direction,
          translateSentence,
        );

        expect(translation.split(token)).toHaveLength(2);
      },
    ),
);

it.each(unspacedCharacters)(
  'does not cut off 5,000 times %s without a space',
  async character => {
    const translation = await translateText(character.repeat(5000), [
      'tr',
      'en',
    ]);

    expect([...translation.replaceAll(' ', '')]).toHaveLength(5000);
  },
);
