/* global TextEncoder -- Hermes provides it. */
const REPLACEMENT_CHARACTER = '\uFFFD';
// One percent-encoded character of four, three or two bytes, or else a single byte.
const ENCODED_CHARACTER =
  /%F.(?:%[89AB].){3}|%E.(?:%[89AB].){2}|%[CD].%[89AB].|%../gi;

const encoder = new TextEncoder();

export function encodeUtf8(text) {
  return encoder.encode(text);
}

/** Each invalid byte becomes U+FFFD. Hermes has no TextDecoder. */
export function decodeUtf8(bytes) {
  return bytes
    .map(byte => `%${byte.toString(16).padStart(2, '0')}`)
    .join('')
    .replace(ENCODED_CHARACTER, decodeCharacter);
}

function decodeCharacter(encodedCharacter) {
  try {
    return decodeURIComponent(encodedCharacter);
  } catch {
    return encodedCharacter.replace(/%../g, REPLACEMENT_CHARACTER);
  }
}
