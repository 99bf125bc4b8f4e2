/* eslint-disable no-bitwise -- The trie packs its fields into 32-bit units. */
import { encodeUtf8 } from './utf8';

const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/**
 * Applies a SentencePiece vocabulary's normalization rules (a variant of NFKC),
 * and removes leading, trailing and repeated spaces.
 */
export function normalizeText(text, { trie, replacements }) {
  const characters = Array.from(text.replace(LONE_SURROGATE, '\uFFFD'));
  let normalized = '';
  let index = 0;
  while (index < characters.length) {
    const rule = findLongestRule(trie, characters, index);
    normalized += rule ? replacements[rule.replacementKey] : characters[index];
    index = rule ? rule.endIndex : index + 1;
  }
  return normalized.split(' ').filter(Boolean).join(' ');
}

/** `trie` is a Darts double array whose keys are UTF-8 byte sequences. */
function findLongestRule(trie, characters, startIndex) {
  let rule = null;
  let unitIndex = getChildOffset(trie[0]);
  for (let index = startIndex; index < characters.length; index++) {
    let unit;
    for (const byte of encodeUtf8(characters[index])) {
      unitIndex ^= byte;
      unit = trie[unitIndex];
      if (getLabel(unit) !== byte) {
        return rule;
      }
      unitIndex ^= getChildOffset(unit);
    }
    if (hasValue(unit)) {
      rule = { endIndex: index + 1, replacementKey: getValue(trie[unitIndex]) };
    }
  }
  return rule;
}

function getLabel(unit) {
  return unit & 0x800000ff;
}

function getChildOffset(unit) {
  return (unit >>> 10) << (unit & 0x200 ? 8 : 0);
}

function hasValue(unit) {
  return (unit & 0x100) !== 0;
}

function getValue(unit) {
  return unit & 0x7fffffff;
}
