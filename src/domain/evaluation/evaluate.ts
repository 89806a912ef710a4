import {
  countAbsences,
  indexTeachingDays,
  isCounted,
  listAbsenceEntries,
  sumAbsenceTotals,
} from '../absences';
import { listLessons, type SchoolCalendar } from '../calendar';
import { isInRange } from '../dates';
import { computeAverage, listTypeAverages } from '../grading/averages';
import { groupEntriesByStudent, listGradeEntries } from '../grading/entries';
import { buildGradeTable } from '../grading/gradeTable';
import { findReportGrade } from '../grading/reportGrades';
import { groupBy } from '../groupBy';
import type { Assessment, DateRange, Student } from '../records';
import { isEnrolledDuring, isEnrolledOn } from '../students';
import { listAttentionReasons } from './attention';
import type {
  Evaluation,
  EvaluationQuery,
  EvaluationRecords,
  Figures,
  StudentFigures,
} from './model';
import { listEvaluationNotes } from './notes';
import { listTermsInRange } from './ranges';

function getLowerMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor((values.length - 1) / 2)] ?? 0;
}

function listMissedExams(
  records: EvaluationRecords,
  student: Student,
  range: DateRange,
): Assessment[] {
  const { assessments, getCell } = buildGradeTable(records);
  return assessments.filter(
    (exam) => isInRange(exam.date, range) && getCell(student, exam).status === 'stillToWrite',
  );
}

export function computeEvaluation(
  records: EvaluationRecords,
  year: SchoolCalendar,
  query: EvaluationQuery,
): Evaluation {
  const { schoolClass } = records;
  const { student: subject, range, today } = query;
  const isOfSubject = ({ studentId }: { studentId: string }): boolean =>
    subject === null || studentId === subject.id;

  const entries = listGradeEntries(
    { ...records, grades: records.grades.filter(isOfSubject) },
    range,
  );
  const absences = records.absences.filter(
    (absence) => isOfSubject(absence) && isInRange(absence.date, range),
  );
  const entriesByStudentId = groupEntriesByStudent(entries);
  const absencesByStudentId = groupBy(absences, (absence) => absence.studentId);
  const students = subject
    ? [subject]
    : records.students.filter(
        (student) =>
          isEnrolledDuring(student, range) ||
          entriesByStudentId.has(student.id) ||
          absencesByStudentId.has(student.id),
      );

  const lessons = listLessons(records, year, range);
  const getTeachingDay = indexTeachingDays(lessons, year);

  const terms = listTermsInRange(year, range);
  const lastPastDate = range.to < today ? range.to : today;
  const pastLessons = lessons.filter(({ date, status }) => date <= today && status !== 'cancelled');
  const medianGradeCount = getLowerMedian(
    students.map(({ id }) => entriesByStudentId.get(id)?.length ?? 0),
  );

  const rows = students.map((student): StudentFigures => {
    const { id: studentId } = student;
    const studentEntries = entriesByStudentId.get(studentId) ?? [];
    const figures: Figures = {
      entries: studentEntries,
      average: computeAverage(studentEntries, schoolClass),
      absences: countAbsences(absencesByStudentId.get(studentId) ?? [], getTeachingDay),
    };
    const reportGrades = terms.map((term) => ({
      term,
      value: findReportGrade(records, { studentId, term })?.value ?? null,
    }));
    const attentionReasons = isEnrolledOn(student, lastPastDate)
      ? listAttentionReasons({
          scale: schoolClass.gradeScale,
          grades: figures.entries,
          average: figures.average.value,
          absences: figures.absences,
          medianGradeCount,
          lessonCount: pastLessons.filter(({ date }) => isEnrolledOn(student, date)).length,
        })
      : [];
    return { ...figures, student, reportGrades, attentionReasons };
  });

  return {
    ...query,
    entries,
    average: computeAverage(entries, schoolClass),
    typeAverages: listTypeAverages(entries),
    absences: sumAbsenceTotals(rows.map((row) => row.absences)),
    schoolClass,
    terms,
    rows,
    absenceEntries: listAbsenceEntries(subject ? absences : []).filter((entry) =>
      isCounted(entry, getTeachingDay(entry.date)),
    ),
    missedExams: subject ? listMissedExams(records, subject, range) : [],
    notes: listEvaluationNotes(records, range, subject?.id ?? null),
  };
}
