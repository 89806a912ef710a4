import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createReportFormat, type ReportFormat } from './documents/reportFormat';

export function useReportFormat(): ReportFormat {
  const { i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => createReportFormat(i18n, language), [i18n, language]);
}
