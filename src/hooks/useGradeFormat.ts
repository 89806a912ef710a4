import { memoize } from '../domain/memoize';
import type { Language } from '../i18n';
import { createGradeFormat, type GradeFormat } from '../i18n/gradeFormat';
import { getTranslate } from '../i18n/translator';
import { useTranslation } from '../i18n/useTranslation';

const getGradeFormat = memoize((language: Language) =>
  createGradeFormat(getTranslate(language, 'grades'), language),
);

/** Returns grade formatters for the app's language. Their identity changes only with it. */
export function useGradeFormat(): GradeFormat {
  return getGradeFormat(useTranslation().language);
}
