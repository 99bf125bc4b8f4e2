import { en } from './en';
import { tr } from './tr';

export const resources = { en: { translation: en }, tr: { translation: tr } };
