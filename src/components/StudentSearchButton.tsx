import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '../hooks/useIsWide';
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
