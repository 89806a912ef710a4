import type { ReactElement } from 'react';

import { EmptyState } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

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
