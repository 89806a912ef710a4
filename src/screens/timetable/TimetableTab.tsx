import type { ReactElement } from 'react';

import { ScreenBody } from '../../components';
import { useClassRecords } from '../../hooks/useRecords';
import { TimetableEditor } from './TimetableEditor';

export function TimetableTab({ classId }: { classId: string }): ReactElement {
  const records = useClassRecords(classId, ['slots']);
  return (
    <ScreenBody width="full">
      <TimetableEditor key={classId} yearName={records?.schoolClass.schoolYear} classId={classId} />
    </ScreenBody>
  );
}
