import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from '../i18n/useTranslation';
import { useActiveTab } from './useActiveTab';

/** Titles the page after the active tab only, as titles end up in the browser's history. */
export function PageTitle(): null {
  const { t } = useTranslation();
  const title = `${t(`tabs.${useActiveTab()}`)} · ${t('appName')}`;

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const previousTitle = document.title;
    document.title = title;
    return () => {
      document.title = previousTitle;
    };
  }, [title]);

  return null;
}
