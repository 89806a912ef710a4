import { memoize } from '../../domain/memoize';
import { i18n } from '../../i18n';
import { useTranslation } from '../../i18n/useTranslation';
import { createReportFormat, type ReportFormat } from './documents/reportFormat';

const getReportFormat = memoize((language: string) => createReportFormat(i18n, language));

export function useReportFormat(): ReportFormat {
  return getReportFormat(useTranslation().language);
}
