import type { ReactElement } from 'react';

import { Card, Picker, Row, RowGroup, Section } from '../../components';
import { listClassOptions } from '../../components/fields/recordOptions';
import { formatClassName } from '../../domain/classes';
import type { CourseAssignment } from '../../domain/imports/timetableImport';
import type { SkippedPeriod } from '../../domain/imports/untisTimetable';
import type { SchoolClass } from '../../domain/records';
import { useLessonFormat } from '../../hooks/useLessonFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** Returns a function that names a cell of the timetable: "Mon 2". */
function useCellName(): (cell: { weekday: number; period: number }) => string {
  const { formatWeekday } = useLessonFormat();
  return ({ weekday, period }) => `${formatWeekday(weekday, 'weekdayShort')} ${period}`;
}

interface CourseCardProps {
  assignment: CourseAssignment;
  classes: readonly SchoolClass[];
  onChange: (classId: string | null) => void;
}

export function CourseCard({
  assignment: { course, classId },
  classes,
  onChange,
}: CourseCardProps): ReactElement {
  const { t } = useTranslation('imports');
  const getCellName = useCellName();

  return (
    <Card>
      <Picker<string | null>
        label={formatClassName(course)}
        hint={course.slots.map(getCellName).join(' · ')}
        options={[{ value: null, label: t('timetable.newClass') }, ...listClassOptions(classes)]}
        value={classId}
        onChange={onChange}
      />
    </Card>
  );
}

export function SkippedPeriods({ periods }: { periods: readonly SkippedPeriod[] }): ReactElement {
  const { t } = useTranslation('imports');
  const getCellName = useCellName();
  return (
    <Section title={t('leftOut')}>
      <RowGroup>
        {periods.map((period, index) => (
          <Row
            key={index}
            icon="alert-circle-outline"
            tone="warning"
            title={`${getCellName(period)}: ${formatClassName(period)}`}
            subtitle={t(`timetable.skipped.${period.reason}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
