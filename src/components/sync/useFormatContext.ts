import { useTranslation } from 'react-i18next';

import { useAccountRecords } from '../../hooks/useRecords';
import type { FormatContext } from './valueFormat';

export function useFormatContext(): FormatContext {
  const { t, i18n } = useTranslation(['sync', 'absences']);
  const classes = useAccountRecords('classes');
  return { t, language: i18n.language, classes };
}
