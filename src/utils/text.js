import { TURKISH } from '../constants/languages';

/** Lower-cases `text` and removes its diacritics, so that `isik` equals `Işık`. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/ı/g, 'i')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Upper-cases `text` by the rules of `language`: Turkish `i` becomes `İ`. */
export function convertToUpperCase(text, language) {
  return (language === TURKISH ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

/** Counts code points, as the server does. */
export function countCharacters(text) {
  return [...text].length;
}
