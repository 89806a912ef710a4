import type { FlatNamespace, TFunction } from 'i18next';

import { memoize } from '../domain/memoize';
import { i18n, type Language } from '.';

type Translate = (key: string, options?: object) => string;

function createTranslate(language: Language, namespace: FlatNamespace): Translate {
  const translate = i18n.getFixedT(language, namespace) as Translate;
  const getStaticText = memoize((key: string) => translate(key));
  // Texts with options are not cached, because they may hold a student's name.
  return (key, options) => (options ? translate(key, options) : getStaticText(key));
}

const getNamespaceLookup = memoize((language: Language) =>
  memoize((namespace: FlatNamespace) => createTranslate(language, namespace)),
);

/** Returns the one `t` function of `language` and `namespace`. */
export function getTranslate<N extends FlatNamespace>(
  language: Language,
  namespace: N,
): TFunction<N> {
  return getNamespaceLookup(language)(namespace) as TFunction<N>;
}
