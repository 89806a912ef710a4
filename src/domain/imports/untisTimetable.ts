import { PERIODS, WEEKDAYS, type SlotDraft } from '../calendar';
import { compareClasses, stripLeadingZeros } from '../classes';
import { groupBy } from '../groupBy';
import { compareText } from '../text';
import { ImportError, isBlankRow, type Sheet } from './sheet';

/** One row of the Untis export GPU001. Coupled classes have a row each. */
export interface UntisRow {
  lessonNumber: string;
  className: string;
  teacherCode: string;
  subject: string;
  room: string;
  weekday: number;
  period: number;
}

export interface UntisTimetable {
  rows: UntisRow[];
  teacherCodes: string[];
  /** The numbers of the rows, other than headings, that hold no weekday or period. */
  unreadableRowNumbers: number[];
}

export interface Course {
  name: string;
  subject: string;
  slots: SlotDraft[];
}

export interface UntisPeriod extends Pick<UntisRow, 'subject' | 'room' | 'weekday' | 'period'> {
  name: string;
}

export interface SkippedPeriod extends UntisPeriod {
  reason: 'noClass' | 'outsideGrid' | 'sharedPeriod';
}

function parseRow(cells: readonly string[]): UntisRow | null {
  const [
    lessonNumber = '',
    className = '',
    teacherCode = '',
    subject = '',
    room = '',
    weekday = '',
    period = '',
  ] = cells;
  if (![lessonNumber, weekday, period].every((cell) => /^\d+([.,]0*)?$/.test(cell))) return null;
  return {
    lessonNumber,
    className: stripLeadingZeros(className),
    teacherCode: teacherCode.toUpperCase(),
    subject,
    room,
    weekday: parseInt(weekday, 10),
    period: parseInt(period, 10),
  };
}

export function parseUntisTimetable(sheet: Sheet): UntisTimetable {
  const rows: UntisRow[] = [];
  const unreadableRowNumbers: number[] = [];
  sheet.rows.forEach((cells, rowIndex) => {
    const row = parseRow(cells);
    const isHeading = rows.length === 0 && !/^\d/.test(cells[0] ?? '');
    if (row) rows.push(row);
    else if (!isHeading && !isBlankRow(cells)) unreadableRowNumbers.push(rowIndex + 1);
  });
  const teacherCodes = listDistinct(rows.map(({ teacherCode }) => teacherCode));
  if (teacherCodes.length === 0) throw new ImportError('noTimetableRows');
  return { rows, teacherCodes, unreadableRowNumbers };
}

function listDistinct(texts: readonly string[]): string[] {
  return [...new Set(texts)].filter(Boolean).sort(compareText);
}

function listPeriods(rows: readonly UntisRow[]): UntisPeriod[] {
  const groups = groupBy(rows, (row) => `${row.lessonNumber}/${row.weekday}/${row.period}`);
  return [...groups.values()].map((group) => ({
    name: listDistinct(group.map(({ className }) => className)).join('/'),
    room: listDistinct(group.map(({ room }) => room)).join(', '),
    subject: group[0].subject,
    weekday: group[0].weekday,
    period: group[0].period,
  }));
}

function findSkipReason(
  candidate: UntisPeriod,
  periods: readonly UntisPeriod[],
): SkippedPeriod['reason'] | null {
  const { name, weekday, period } = candidate;
  if (name === '') return 'noClass';
  if (!WEEKDAYS.includes(weekday) || !PERIODS.includes(period)) return 'outsideGrid';
  // The export does not say in which weeks each of two lessons in one period takes place.
  const isShared = periods.some(
    (other) =>
      other !== candidate &&
      other.name !== '' &&
      other.weekday === weekday &&
      other.period === period,
  );
  return isShared ? 'sharedPeriod' : null;
}

export function getCourseKey({ name, subject }: Pick<Course, 'name' | 'subject'>): string {
  return `${name}\t${subject}`;
}

/** The courses of one teacher, and their periods that cannot become slots. */
export function listCourses(teacherRows: readonly UntisRow[]): {
  courses: Course[];
  skippedPeriods: SkippedPeriod[];
} {
  const periods = listPeriods(teacherRows);
  const importablePeriods: UntisPeriod[] = [];
  const skippedPeriods: SkippedPeriod[] = [];
  for (const period of periods) {
    const reason = findSkipReason(period, periods);
    if (reason) skippedPeriods.push({ ...period, reason });
    else importablePeriods.push(period);
  }

  const courses = [...groupBy(importablePeriods, getCourseKey).values()].map((group): Course => ({
    name: group[0].name,
    subject: group[0].subject,
    slots: group.map(({ weekday, period, room }) => ({
      weekday,
      period,
      room,
      weekPattern: 'all',
    })),
  }));
  return { courses: courses.sort(compareClasses), skippedPeriods };
}
