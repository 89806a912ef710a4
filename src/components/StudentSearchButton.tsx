import type { ReactElement } from 'react';

import { useIsWide } from '../hooks/useIsWide';
import { useTranslation } from '../i18n/useTranslation';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { IconButton } from './IconButton';

export function StudentSearchButton(): ReactElement {
  const { t } = useTranslation('evaluation');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('search.title')}
      onPress={() => navigation.navigate('StudentSearch')}
    />
  );
}

/** For a screen's header. Renders nothing in the wide layout, whose side rail has the button. */
export function HeaderSearchButton(): ReactElement | null {
  return useIsWide() ? null : <StudentSearchButton />;
}
