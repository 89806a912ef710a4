import { getFormat, type Format } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';

/** Returns formatters for the app's language. Their identity changes only with the language. */
export function useFormat(): Format {
  return getFormat(useTranslation().language);
}
