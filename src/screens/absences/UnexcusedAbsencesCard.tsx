import type { ReactElement } from 'react';

import { Row, RowGroup } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUnexcusedAbsences } from './useUnexcusedAbsences';

/** Leads to the unexcused absences, if there are any. */
export function UnexcusedAbsencesCard(): ReactElement | null {
  const { t } = useTranslation('absences');
  const navigation = useAppNavigation();
  const count = useUnexcusedAbsences()?.flatMap(({ students }) => students).length;
  if (!count) return null;
  return (
    <RowGroup>
      <Row
        icon="alert-circle-outline"
        tone="warning"
        title={t('unexcused.title')}
        subtitle={t('unexcused.studentCount', { count })}
        onPress={() => navigation.navigate('UnexcusedAbsences')}
      />
    </RowGroup>
  );
}
