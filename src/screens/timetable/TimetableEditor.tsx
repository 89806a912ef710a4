import { useState, type ReactElement } from 'react';

import { Button, Notice, Row, RowGroup, Skeleton, Text } from '../../components';
import { clampToYear, getFirstOpenDate, type Timetable } from '../../domain/calendar';
import type { LocalDate } from '../../domain/records';
import { useBellTimes, useClassSchedules, useSchoolYear } from '../../hooks/useCalendar';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Cell } from './cell';
import { CellSheet } from './CellSheet';
import { TimetableGrid } from './TimetableGrid';
import { useSlotViews } from './useSlotViews';
import { VersionPicker } from './VersionPicker';

interface TimetableEditorProps {
  /** Undefined while loading. */
  yearName: string | undefined;
  /** Highlights this class and preselects it for new slots. */
  classId?: string;
}

export function TimetableEditor({ yearName, classId }: TimetableEditorProps): ReactElement {
  const { t } = useTranslation(['timetable', 'lessons']);
  const { navigate } = useAppNavigation();
  const year = useSchoolYear(yearName);
  const classes = useClassSchedules(yearName, classId);
  const bellTimes = useBellTimes();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  if (!year || !classes || !bellTimes) return <Skeleton rowCount={6} />;

  const date = chosenDate ?? clampToYear(year, getFirstOpenDate(classes, today));
  const timetable = { classes, year, bellTimes, today, date, isDateChosen: chosenDate !== null };
  const hasSlots = classes.some(({ slots }) => slots.length > 0);
  return (
    <>
      {(hasSlots || chosenDate !== null) && (
        <VersionPicker timetable={timetable} onChooseDate={setChosenDate}>
          {classId !== undefined && (
            <Button
              compact
              variant="secondary"

              label={t('lessons:run.title')}
              onPress={() => navigate('ClassLessons', { classId })}
            />
          )}
        </VersionPicker>
      )}
      <EditableGrid timetable={timetable} classId={classId} />
      <RowGroup>
        <Row icon="alarm-outline" title={t('bell.title')} onPress={() => navigate('BellTimes')} />
        <Row icon="sunny-outline" title={t('year.link')} onPress={() => navigate('SchoolYear')} />
        <Row
          icon="download-outline"
          title={t('importUntis')}
          onPress={() => navigate('ImportTimetable')}
        />
      </RowGroup>
    </>
  );
}

function EditableGrid({
  timetable,
  classId,
}: {
  timetable: Timetable;
  classId?: string;
}): ReactElement {
  const { t } = useTranslation('timetable');
  const views = useSlotViews(timetable);
  const [openCell, setOpenCell] = useState<Cell | null>(null);
  const overlapCount = views.filter(({ isOverlapping }) => isOverlapping).length;
  const isEmpty = !views.some(({ slot }) => !classId || slot.classId === classId);

  return (
    <>
      {overlapCount > 0 && (
        <Notice tone="warning" message={t('overlapNotice', { count: overlapCount })} />
      )}
      {isEmpty && (
        <Text variant="caption" color="textSecondary">
          {t('gridHint')}
        </Text>
      )}
      <TimetableGrid
        timetable={timetable}
        views={views}
        highlightedClassId={classId}
        onPressCell={setOpenCell}
      />
      {openCell && (
        <CellSheet
          timetable={timetable}
          views={views}
          cell={openCell}
          classId={classId}
          onClose={() => setOpenCell(null)}
        />
      )}
    </>
  );
}
