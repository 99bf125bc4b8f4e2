import PROMPTS from './prompts.json';

/** Returns the model-written prompts that a speaker of `language` sees, whatever the interface language is. */
export function getPrompts(language) {
  return PROMPTS[language];
}
