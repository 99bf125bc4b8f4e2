// The data that the app shares with the server. Metro evaluates a module with named imports on first use,
// so the glossary and the phrasebook cost nothing at start-up.
import languages from '../../../server/lisan/data/languages.json';
import textRules from '../../../server/lisan/data/text_rules.json';
import { DISHES, GLOSSARY_ENTRIES } from './glossary';
import { PHRASEBOOK_CATEGORIES } from './phrasebook';

export function getLanguages() {
  return languages;
}

export function getTextRules() {
  return textRules;
}

/** Returns the glossary entries that have a description. */
export function getDishes() {
  return DISHES;
}

export function getGlossaryEntries() {
  return GLOSSARY_ENTRIES;
}

export function getPhrasebookCategories() {
  return PHRASEBOOK_CATEGORIES;
}
