import { useState, type ReactElement } from 'react';

import { Button } from '../../components';
import { createLazyComponent } from '../../components/lazyComponent';
import { useTranslation } from '../../i18n/useTranslation';

interface StudentDataProps {
  classId: string;
  studentId: string;
}

const StudentDataSheet = createLazyComponent(() => import('./lazyViews'), 'StudentDataSheet', null);

/** Exports everything that is stored about one student. */
export function StudentDataExportButton(props: StudentDataProps): ReactElement {
  const { t } = useTranslation('evaluation');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="download-outline"
        label={t('studentData.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StudentDataSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
