import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

export function NoSeatingPlan({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation('seating');
  return (
    <EmptyState
      icon="grid-outline"
      title={t('empty')}
      hint={t('emptyHint')}
      action={{ label: t('create'), onPress: onCreate }}
    />
  );
}
