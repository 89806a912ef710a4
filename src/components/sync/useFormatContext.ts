import { useAccountRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import type { FormatContext } from './valueFormat';

export function useFormatContext(): FormatContext {
  const { t, language } = useTranslation(['sync', 'absences']);
  const classes = useAccountRecords('classes');
  return { t, language, classes };
}
