import type { ComponentType, ReactElement } from 'react';

import {
  Deferred,
  EmptyState,
  ErrorBoundary,
  ListDetail,
  Pills,
  Screen,
  ScreenBody,
  Skeleton,
} from '../../components';
import { createLazyComponent } from '../../components/lazyComponent';
import { HeaderSearchButton } from '../../components/StudentSearchButton';
import { MULTI_COLUMN_MIN_WIDTH } from '../../config/tokens';
import { formatClassName } from '../../domain/classes';
import { CLASS_TABLES } from '../../domain/records';
import { useAccountRecords, useClassRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import type { ClassParamList, ClassTab } from '../../navigation/routes/classRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AbsencesTab } from '../absences/AbsencesTab';
import { EvaluationTab } from '../evaluation/EvaluationTab';
import { TimetableTab } from '../timetable/TimetableTab';
import { GradesTab } from '../grades/GradesTab';
import { ClassListPane } from './ClassListPane';
import { ClassMenu } from './ClassMenu';
import { StudentsTab } from './StudentsTab';

interface TabDefinition {
  name: ClassTab;
  Content: ComponentType<{ classId: string }>;
  isFullWidth?: boolean;
}

const loadingPlaceholder = (
  <ScreenBody>
    <Skeleton rowCount={6} />
  </ScreenBody>
);

const SeatingTab = createLazyComponent(
  () => import('../seating/SeatingTab'),
  'SeatingTab',
  loadingPlaceholder,
);

const TABS: readonly [TabDefinition, ...TabDefinition[]] = [
  { name: 'students', Content: StudentsTab },
  { name: 'timetable', Content: TimetableTab, isFullWidth: true },
  { name: 'seating', Content: SeatingTab },
  { name: 'grades', Content: GradesTab, isFullWidth: true },
  { name: 'absences', Content: AbsencesTab },
  { name: 'evaluation', Content: EvaluationTab },
];

export function ClassScreen({ classId, tab: tabName }: ClassParamList['Class']): ReactElement {
  const tab = TABS.find(({ name }) => name === tabName) ?? TABS[0];
  return (
    <ListDetail
      primary="detail"
      minWidth={tab.isFullWidth ? Infinity : MULTI_COLUMN_MIN_WIDTH}
      list={<ClassListPane selectedClassId={classId} tab={tab.name} />}
      detail={<ClassDetail classId={classId} tab={tab} />}
    />
  );
}

/** Loads the records of the other tabs and of the student profiles. */
function ClassPrefetch({ classId }: { classId: string }): null {
  useClassRecords(classId, CLASS_TABLES);
  return null;
}

function ClassDetail({ classId, tab }: { classId: string; tab: TabDefinition }): ReactElement {
  const { t } = useTranslation('classes');
  const { navigate, setParams } = useAppNavigation();
  const classes = useAccountRecords('classes');
  if (!classes) return loadingPlaceholder;

  const schoolClass = classes.find(({ id }) => id === classId);
  if (!schoolClass) {
    return (
      <Screen title={t('list.title')}>
        <EmptyState
          icon="help-circle-outline"
          title={t('missing.title')}
          hint={t('missing.hint')}
          action={{ label: t('missing.action'), onPress: () => navigate('Classes') }}
        />
      </Screen>
    );
  }

  const year = schoolClass.schoolYear;
  return (
    <Screen
      title={formatClassName(schoolClass)}
      subtitle={schoolClass.archived ? t('archive.subtitle', { year }) : year}
      action={
        <>
          <HeaderSearchButton />
          <ClassMenu schoolClass={schoolClass} />
        </>
      }
      toolbar={
        <Pills
          label={t('tabs.label')}
          options={TABS.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
          value={tab.name}
          onChange={(name) => setParams({ tab: name })}
        />
      }
      scroll={false}
      padded={false}
      width="full"
      testID="class-screen"
    >
      <tab.Content key={classId} classId={classId} />
      <Deferred>
        {/* An unreadable table is reported by the tab that needs it. */}
        <ErrorBoundary renderFallback={() => null}>
          <ClassPrefetch classId={classId} />
        </ErrorBoundary>
      </Deferred>
    </Screen>
  );
}
