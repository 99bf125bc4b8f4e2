// Placeholders for the parts of a sentence that a model must not alter. The models copy Z1, Z2, … reliably.
import { ENGLISH, TURKISH } from '../../constants/languages';
import { findMatches, getPattern, replaceMatches } from './rules';
import { attachEnding } from './suffixes';

/** The values that the placeholders of one sentence stand for. */
export class Placeholders {
  values = new Map();
  tokens = new Map();

  /** Returns a new placeholder, which `restoreValues` replaces with `value`. */
  addValue(value) {
    const placeholder = `Z${this.values.size + 1}`;
    this.values.set(placeholder, value);
    return placeholder;
  }

  /** Like `addValue`, for a token that `revealTokens` shows to the model. */
  addToken(token) {
    const placeholder = this.addValue(token);
    this.tokens.set(placeholder, token);
    return placeholder;
  }

  /** Replaces the addresses, phone numbers, codes, passwords, prices, dates and emoji of `sentence`. */
  maskTokens(sentence, language) {
    if (!getPattern('protectedTokenHint').test(sentence)) {
      return sentence;
    }
    // The English and Turkish models drop words in other scripts.
    const patternName = [ENGLISH, TURKISH].includes(language)
      ? 'protectedTokenOrForeignText'
      : 'protectedToken';
    return replaceMatches(patternName, sentence, (token, start) => {
      const neighbors = [start - 1, start + token.length];
      const [leftSpace, rightSpace] = neighbors.map(index =>
        getPattern('attachedCharacter').test(sentence.charAt(index)) ? ' ' : '',
      );
      const placeholder = getPattern('readableToken').test(token)
        ? this.addToken(token)
        : this.addValue(token);
      return leftSpace + placeholder + rightSpace;
    });
  }

  /** Puts back the numbers, codes and names, because a model words a sentence better with them. */
  revealTokens(masked) {
    return replaceMatches(
      'placeholder',
      masked,
      (_, key, suffix) => (this.tokens.get(key) ?? key) + suffix,
    );
  }

  /** Returns whether `output` has each token as often as the model's input `revealed`, with no digit added. */
  hasRevealedTokens(output, revealed) {
    return [...this.tokens.values()].every(
      token =>
        output.split(token).length === revealed.split(token).length &&
        findDigitRuns(token).every(digits =>
          findDigitRuns(output).includes(digits),
        ),
    );
  }

  /** Puts each value into `output` once: a repeated placeholder is dropped, and a lost one is appended. */
  restoreValues(output, language, isRevealed) {
    if (this.values.size === 0) {
      return output;
    }
    const remaining = new Map(
      [...this.values].filter(([key]) => !(isRevealed && this.tokens.has(key))),
    );
    const restored = replaceMatches(
      language === TURKISH ? 'turkishPlaceholder' : 'placeholder',
      output,
      (text, key, suffix) => {
        const value = remaining.get(key);
        if (!remaining.delete(key)) {
          return this.values.has(key) ? '' : text;
        }
        if (language === TURKISH) {
          return attachEnding(value, suffix);
        }
        // Any suffix but the possessive was copied from Turkish.
        return suffix.slice(1) === 's' ? value + suffix : value;
      },
    );
    return [restored, ...remaining.values()]
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim();
  }
}

function findDigitRuns(input) {
  return findMatches(getPattern('digits'), input).map(({ text }) => text);
}
