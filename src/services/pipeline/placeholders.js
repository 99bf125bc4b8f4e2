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

  /** Replaces the URLs, e-mail addresses, phone numbers, codes, prices and emoji of `sentence`. */
  maskTokens(sentence, language) {
    // The English and Turkish models drop words in other scripts.
    const patternName = [ENGLISH, TURKISH].includes(language)
      ? 'protectedTokenOrForeignText'
      : 'protectedToken';
    const masked = replaceMatches(patternName, sentence, (token, start) => {
      const neighbors = [start - 1, start + token.length];
      const [leftSpace, rightSpace] = neighbors.map(index =>
        getPattern('attachedCharacter').test(sentence.charAt(index)) ? ' ' : '',
      );
      return leftSpace + this.addValue(token) + rightSpace;
    });
    this.tokens = new Map(
      [...this.values].filter(([, value]) =>
        getPattern('readableToken').test(value),
      ),
    );
    return masked;
  }

  /** Puts back the prices, codes and phone numbers, because a model words a sentence better with them. */
  revealTokens(masked) {
    return replaceMatches(
      'placeholder',
      masked,
      (_, key, suffix) => (this.tokens.get(key) ?? key) + suffix,
    );
  }

  /** Returns whether `output` has each revealed token exactly as often as the source. */
  hasRevealedTokens(output) {
    const expected = [...this.tokens.values()];
    const actual = findMatches(getPattern('protectedToken'), output).map(
      ({ text }) => text,
    );
    const countToken = (tokens, token) =>
      tokens.filter(other => other === token).length;
    return expected.every(
      token => countToken(actual, token) === countToken(expected, token),
    );
  }

  /** Puts each value into `output` once: a repeated placeholder is dropped, and a lost one is appended. */
  restoreValues(output, language, isRevealed) {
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
