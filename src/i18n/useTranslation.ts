import type { FlatNamespace, TFunction } from 'i18next';
import { createContext, useContext } from 'react';

import type { Language } from '.';
import { getTranslate } from './translator';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];

export const LanguageContext = createContext<Language>('en');

/** Translates into the app's language. A key without a prefix is in the first of `namespaces`. */
export function useTranslation<const N extends Namespaces = 'common'>(
  namespaces?: N,
): { t: TFunction<N>; language: Language } {
  const language = useContext(LanguageContext);
  const namespace = typeof namespaces === 'string' ? namespaces : (namespaces?.[0] ?? 'common');
  return {
    t: getTranslate(language, namespace as FlatNamespace) as unknown as TFunction<N>,
    language,
  };
}
