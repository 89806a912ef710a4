import 'i18next';

import type { en } from './en';

type Resources = typeof en;
type WithStringLeaves<T> = {
  [K in keyof T]: T[K] extends string ? string : WithStringLeaves<T[K]>;
};

/** The keys of the English namespace `N`, so that a missing translation is a type error. */
export type Translation<N extends keyof Resources> = WithStringLeaves<Resources[N]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}
