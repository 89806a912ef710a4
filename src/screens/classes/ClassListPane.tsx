import type { ReactElement, ReactNode } from 'react';

import { EmptyState, IconButton, Row, RowGroup, Screen, Skeleton } from '../../components';
import { HeaderSearchButton } from '../../components/StudentSearchButton';
import { formatClassName } from '../../domain/classes';
import { countCurrentStudents } from '../../domain/students';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import type { ClassTab } from '../../navigation/routes/classRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ArchivedClasses } from './ArchivedClasses';
import { ClassTile } from './ClassTile';

interface ClassListPaneProps {
  selectedClassId?: string;
  /** The tab on which a chosen class opens. */
  tab?: ClassTab;
  header?: ReactNode;
  footer?: ReactNode;
}

export function ClassListPane({
  selectedClassId,
  tab,
  header,
  footer,
}: ClassListPaneProps): ReactElement {
  const { t } = useTranslation('classes');
  const { navigate } = useAppNavigation();
  const today = useToday();
  const classes = useRecordsOfClasses(useActiveClasses(), ['students']);
  const hasClasses = classes !== undefined && classes.length > 0;
  const createAction = { label: t('list.create'), onPress: () => navigate('ClassForm') };
  const openClass = (classId: string): void => navigate('Class', { classId, tab });

  return (
    <Screen
      title={t('list.title')}
      leading={<HeaderSearchButton />}
      action={hasClasses && <IconButton icon="add" tinted {...createAction} />}
      testID="classes-list"
    >
      {header}
      {!classes && <Skeleton rowCount={4} />}
      {classes?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('list.emptyTitle')}
          hint={t('list.emptyHint')}
          action={createAction}
        />
      )}
      {hasClasses && (
        <RowGroup>
          {classes.map(({ schoolClass, students }) => (
            <Row
              key={schoolClass.id}
              leading={<ClassTile schoolClass={schoolClass} />}
              title={formatClassName(schoolClass)}
              subtitle={t('studentCount', { count: countCurrentStudents(students, today) })}
              selected={schoolClass.id === selectedClassId}
              onPress={() => openClass(schoolClass.id)}
            />
          ))}
        </RowGroup>
      )}
      <ArchivedClasses selectedClassId={selectedClassId} onOpen={openClass} />
      {footer}
    </Screen>
  );
}
