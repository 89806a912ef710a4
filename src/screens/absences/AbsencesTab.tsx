import { memo, useMemo, useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  Picker,
  RowGroup,
  ScreenBody,
  Section,
  Skeleton,
  Stack,
} from '../../components';
import { CardList } from '../../components/CardList';
import { listStudentOptions } from '../../components/fields/recordOptions';
import { NoStudents } from '../../components/NoStudents';
import { listAbsenceEntries, type AbsenceEntry } from '../../domain/absences';
import { clampToYear } from '../../domain/calendar';
import { groupBy } from '../../domain/groupBy';
import { formatStudentName } from '../../domain/students';
import { useSchoolYear } from '../../hooks/useCalendar';
import { useFormat } from '../../hooks/useFormat';
import { useClassRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { AbsenceSheet, type AbsenceLocation } from './AbsenceSheet';
import { AbsenceRow } from './AbsenceRow';

interface DaySectionProps {
  date: string;
  entries: readonly AbsenceEntry[];
  namesById: ReadonlyMap<string, string>;
  onOpen: (entry: AbsenceEntry) => void;
}

const DaySection = memo(function DaySection({ date, entries, namesById, onOpen }: DaySectionProps) {
  const { formatDate } = useFormat();
  return (
    <Section title={formatDate(date, 'full')}>
      <RowGroup>
        {entries.map((entry) => (
          <AbsenceRow
            key={entry.id}
            entry={entry}
            title={namesById.get(entry.studentId) ?? ''}
            onPress={() => onOpen(entry)}
          />
        ))}
      </RowGroup>
    </Section>
  );
});

export function AbsencesTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('absences');
  const today = useToday();
  const { schoolClass, students, absences } =
    useClassRecords(classId, ['students', 'absences']) ?? {};
  const year = useSchoolYear(schoolClass?.schoolYear);
  const [studentId, setStudentId] = useState<string | null>(null);
  const [openLocation, setOpenLocation] = useState<AbsenceLocation | null>(null);

  const namesById = useMemo(
    () => new Map(students?.map((student) => [student.id, formatStudentName(student)])),
    [students],
  );
  const days = useMemo(() => {
    const matches = absences?.filter((absence) => !studentId || absence.studentId === studentId);
    return [...groupBy(listAbsenceEntries(matches ?? []), (entry) => entry.date)].reverse();
  }, [absences, studentId]);

  if (!students?.length) {
    return <ScreenBody>{students ? <NoStudents classId={classId} /> : <Skeleton />}</ScreenBody>;
  }

  const defaultDate = year ? clampToYear(year, today) : today;
  const addAction = {
    icon: 'add',
    label: t('list.add'),
    onPress: () => setOpenLocation({ date: defaultDate, studentId: studentId ?? undefined }),
  } as const;
  const hasHeader = days.length > 0 || studentId !== null;
  const header = (
    <Stack>
      <Button variant="add" {...addAction} />
      <Picker
        label={t('list.student')}
        hideLabel
        options={[{ value: null, label: t('list.allStudents') }, ...listStudentOptions(students)]}
        value={studentId}
        onChange={setStudentId}
      />
    </Stack>
  );

  return (
    <>
      <CardList
        data={days}
        keyExtractor={([date]) => date}
        initialNumToRender={5}
        renderItem={({ item: [date, entries] }) => (
          <DaySection
            date={date}
            entries={entries}
            namesById={namesById}
            onOpen={setOpenLocation}
          />
        )}
        ListHeaderComponent={hasHeader ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title={t('list.emptyTitle')}
            hint={t('list.emptyHint')}
            action={hasHeader ? undefined : addAction}
          />
        }
      />
      {openLocation && (
        <AbsenceSheet {...openLocation} classId={classId} onClose={() => setOpenLocation(null)} />
      )}
    </>
  );
}
