// Placeholders for the parts of a sentence that a model must not alter. The models copy Z1, Z2, … reliably.
import { getTextRules } from '../../constants/languageData';
import { ENGLISH, TURKISH } from '../../constants/languages';
import {
  compilePattern,
  findMatches,
  getOwnValue,
  getPattern,
  replaceMatches,
} from './rules';

// A suffix would break a link, so it moves to this Turkish word for "address".
const ADDRESS_TERM = 'adresi';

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

  /** Puts back the numbers, codes and place names, because a model words a sentence better with them. */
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
      'placeholder',
      output,
      (text, key, suffix) => {
        const value = remaining.get(key);
        if (!remaining.delete(key)) {
          return this.values.has(key) ? '' : text;
        }
        if (language === TURKISH) {
          return attachTurkishSuffix(value, suffix);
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

/** Attaches the `suffix` (with its apostrophe) that the model gave to the placeholder of `value`. */
function attachTurkishSuffix(value, suffix) {
  if (!suffix) {
    return value;
  }
  const { turkishSuffixes, turkishTerms } = getTextRules();
  const forms = getOwnValue(turkishTerms, value);
  if (forms) {
    const formName = Object.keys(forms).find(name =>
      compilePattern(turkishSuffixes[name]).test(suffix),
    );
    return forms[formName] ?? value;
  }
  return getPattern('address').test(value)
    ? `${value} ${attachTurkishSuffix(ADDRESS_TERM, suffix)}`
    : value + suffix;
}
