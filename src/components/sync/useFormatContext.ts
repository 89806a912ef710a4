import { useTranslation } from 'react-i18next';

import type { FormatContext } from './valueFormat';

export function useFormatContext(): FormatContext {
  const { t, i18n } = useTranslation(['sync', 'absences']);
  return { t, language: i18n.language };
}
