import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createGradeFormat, type GradeFormat } from '../i18n/gradeFormat';

/** Returns grade formatters for the app's language. Their identity changes only with it. */
export function useGradeFormat(): GradeFormat {
  const { t, i18n } = useTranslation('grades');
  return useMemo(() => createGradeFormat(t, i18n.language), [t, i18n.language]);
}
