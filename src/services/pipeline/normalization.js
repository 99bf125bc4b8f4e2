import { replaceMatches } from './rules';

/** Returns `text` in NFC, with LF line breaks and plain spaces, and without control characters or lone surrogates. */
export function normalizeText(text) {
  const lines = replaceMatches('lineBreak', text, '\n');
  const spaced = replaceMatches('specialSpace', lines, ' ');
  return replaceMatches('invisible', spaced, '').normalize('NFC');
}
