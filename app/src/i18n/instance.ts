import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as namespaces from './namespaces';

export const LANGUAGES = ['en', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

function getResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: getResources('en'), id: getResources('id') },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

/** Maps a locale tag to an app language. Android reports Indonesian with the legacy code `in`. */
export function resolveLanguage(localeTag: string): Language {
  return /^(id|in)($|[-_])/i.test(localeTag) ? 'id' : 'en';
}

export function getLanguage(): Language {
  return resolveLanguage(i18n.language);
}

/** Picks the current language from the API's `{en, id}` text, or the other one when it is empty. */
export function localizeText(text: Record<Language, string>): string {
  return text[getLanguage()] || text.en || text.id;
}
