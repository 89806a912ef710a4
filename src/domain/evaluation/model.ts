import type { AbsenceEntry, AbsenceTotals } from '../absences';
import type { Term } from '../calendar';
import type { Average, TypeAverage } from '../grading/averages';
import type { GradeEntry } from '../grading/entries';
import type {
  Assessment,
  ClassRecords,
  DateRange,
  LocalDate,
  SchoolClass,
  Student,
} from '../records';
import type { AttentionReason } from './attention';
import type { EvaluationNote } from './notes';

export const EVALUATION_TABLES = [
  'students',
  'assessments',
  'grades',
  'reportGrades',
  'absences',
  'notes',
  'slots',
  'lessons',
] as const;

export type EvaluationRecords = ClassRecords<(typeof EVALUATION_TABLES)[number]>;

export const EVALUATION_TOPICS = ['grades', 'absences', 'notes'] as const;
/** The topics that a view or an export includes. */
export type EvaluationScope = readonly (typeof EVALUATION_TOPICS)[number][];
/** Everything but the teacher's notes. */
export const FIGURES_SCOPE: EvaluationScope = ['grades', 'absences'];

export interface EvaluationQuery {
  /** Null evaluates the whole class. */
  student: Student | null;
  range: DateRange;
  today: LocalDate;
}

export interface Figures {
  entries: GradeEntry[];
  /** By the method of the class. */
  average: Average;
  absences: AbsenceTotals;
}

export interface StudentFigures extends Figures {
  student: Student;
  reportGrades: { term: Term; value: number | null }[];
  attentionReasons: AttentionReason[];
}

/** The one result that screens and exports take their figures from. */
export interface Evaluation extends EvaluationQuery, Figures {
  schoolClass: SchoolClass;
  typeAverages: TypeAverage[];
  /** The half-years that the range touches. */
  terms: Term[];
  /** One row per student. The evaluation of a student holds nothing of their classmates. */
  rows: StudentFigures[];
  /** The entries behind `absences`. Empty for a whole class. */
  absenceEntries: AbsenceEntry[];
  /** The exams that the student still has to write. Empty for a whole class. */
  missedExams: Assessment[];
  notes: EvaluationNote[];
}
