import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
