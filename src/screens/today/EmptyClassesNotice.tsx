import type { ReactElement } from 'react';

import { Notice } from '../../components';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The step after a timetable import, which creates classes without students. */
export function EmptyClassesNotice(): ReactElement | null {
  const { t } = useTranslation('today');
  const { navigate } = useAppNavigation();
  const classes = useRecordsOfClasses(useActiveClasses(), ['students']);
  const count = classes?.filter(({ students }) => students.length === 0).length;
  if (!count) return null;
  return (
    <Notice
      icon="people-outline"
      message={t('setup.emptyClasses', { count })}
      action={{ label: t('setup.importStudents'), onPress: () => navigate('ImportStudents') }}
    />
  );
}
