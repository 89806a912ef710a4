import type { IconName } from '../../components';
import {
  formatAbsenceState,
  formatGradeValue,
  type FormatContext,
} from '../../components/sync/valueFormat';
import { formatClassName } from '../../domain/classes';
import { getClassId, type Table, type TableRecord } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import type { RecordsById } from '../../hooks/useStoredRecords';
import { getFormat, joinDetails } from '../../i18n/format';

const MAX_EXCERPT_LENGTH = 60;

export const TABLE_ICONS: Record<Table, IconName> = {
  classes: 'people-outline',
  schoolYears: 'calendar-outline',
  bellSchedules: 'alarm-outline',
  materials: 'document-outline',
  students: 'person-outline',
  slots: 'grid-outline',
  lessons: 'book-outline',
  seatingPlans: 'apps-outline',
  assessments: 'clipboard-outline',
  grades: 'ribbon-outline',
  reportGrades: 'school-outline',
  absences: 'walk-outline',
  notes: 'create-outline',
};

export interface RecordDescription {
  icon: IconName;
  /** "Grade: Anna Weiß" */
  title: string;
  /** "7b Maths · Exam 1 · 2" */
  subtitle: string;
}

/** The name by which a teacher knows the record. A student's record goes by the student's name. */
function getName(
  context: FormatContext,
  entry: TableRecord | undefined,
  records: RecordsById,
): string {
  if (!entry) return '';
  if (entry.table === 'classes') return formatClassName(entry.record);
  if (entry.table === 'students') return formatStudentName(entry.record);
  if (entry.table === 'lessons') return entry.record.topic;
  if (entry.table === 'slots') {
    return context.t('absences:periods', { count: 1, periods: entry.record.period });
  }
  const { record } = entry;
  if ('title' in record) return record.title;
  if ('name' in record) return record.name;
  return 'studentId' in record
    ? getName(context, records.get(record.studentId ?? ''), records)
    : '';
}

function formatContent(context: FormatContext, entry: TableRecord): string | null {
  switch (entry.table) {
    case 'grades':
    case 'reportGrades':
      return formatGradeValue(context, entry.record);
    case 'absences':
      return formatAbsenceState(context, entry.record);
    case 'notes': {
      const characters = [...entry.record.text];
      const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
      return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
    }
    default:
      return null;
  }
}

/** Describes a record of any table. `records` supplies its class, student and assessment. */
export function describeRecord(
  context: FormatContext,
  entry: TableRecord,
  records: RecordsById,
): RecordDescription {
  const { table, record } = entry;
  const getParentName = (id: string | null | undefined): string =>
    getName(context, records.get(id ?? ''), records);

  return {
    icon: TABLE_ICONS[table],
    title: [context.t(`tables.${table}`), getName(context, entry, records)]
      .filter(Boolean)
      .join(': '),
    subtitle: joinDetails(
      getParentName(getClassId(record)),
      'assessmentId' in record && getParentName(record.assessmentId),
      'date' in record && getFormat(context.language).formatDate(record.date),
      formatContent(context, entry),
    ),
  };
}
