import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

interface StudentDataProps {
  classId: string;
  studentId: string;
}

const StudentDataSheet = lazy(async () => ({
  default: (await import('./lazyViews')).StudentDataSheet,
}));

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
      <Suspense>
        {isOpen && <StudentDataSheet {...props} onClose={() => setIsOpen(false)} />}
      </Suspense>
    </>
  );
}
