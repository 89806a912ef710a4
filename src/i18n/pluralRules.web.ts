// Browsers implement Intl.PluralRules, so the site does not load the polyfill.
export {};
