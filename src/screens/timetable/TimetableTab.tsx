import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, ScreenBody } from '../../components';
import { useClassRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TimetableEditor } from './TimetableEditor';

export function TimetableTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('lessons');
  const { navigate } = useAppNavigation();
  const records = useClassRecords(classId, ['slots']);

  return (
    <ScreenBody width="full">
      <RowGroup>
        <Row
          dense
          icon="list-outline"
          title={t('run.title')}
          onPress={() => navigate('ClassLessons', { classId })}
        />
      </RowGroup>
      <TimetableEditor key={classId} yearName={records?.schoolClass.schoolYear} classId={classId} />
    </ScreenBody>
  );
}
