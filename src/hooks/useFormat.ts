import { useTranslation } from 'react-i18next';

import { getFormat, type Format } from '../i18n/format';

/** Returns formatters for the app's language. Their identity changes only with the language. */
export function useFormat(): Format {
  return getFormat(useTranslation().i18n.language);
}
