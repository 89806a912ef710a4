import type { ReactElement } from 'react';

import { ListDetail, Screen } from '../../components';
import { MULTI_COLUMN_MIN_WIDTH } from '../../config/tokens';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/useTranslation';
import { ClassListPane } from './ClassListPane';
import { SetupActions } from './SetupActions';
import { YearSummary } from './YearSummary';

export function ClassesScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const isSplit = useIsWide(MULTI_COLUMN_MIN_WIDTH);
  return (
    <ListDetail
      primary="list"
      minWidth={MULTI_COLUMN_MIN_WIDTH}
      list={
        isSplit ? (
          <ClassListPane />
        ) : (
          <ClassListPane header={<YearSummary />} footer={<SetupActions />} />
        )
      }
      detail={
        <Screen title={t('list.overview')}>
          <YearSummary />
          <SetupActions />
        </Screen>
      }
    />
  );
}
