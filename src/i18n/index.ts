import './pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';

const resources = { en, de };

export type Language = keyof typeof resources;

/** Returns the first supported language among the device's preferences, or English. */
export function getDeviceLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code): code is Language => code !== null && code in resources) ?? 'en';
}

/** Its language never changes: each `t` function is bound to a language of its own. */
export const i18n = createInstance();

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // With both separators stated, i18next does not test whether each key is a sentence.
  keySeparator: '.',
  nsSeparator: ':',
  // React renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
