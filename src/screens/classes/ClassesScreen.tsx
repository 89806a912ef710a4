import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetail, Screen } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { ClassListPane, SPLIT_MIN_WIDTH } from './ClassListPane';
import { SetupActions } from './SetupActions';
import { YearSummary } from './YearSummary';

export function ClassesScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const isSplit = useIsWide(SPLIT_MIN_WIDTH);
  return (
    <ListDetail
      primary="list"
      minWidth={SPLIT_MIN_WIDTH}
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
