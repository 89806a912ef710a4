import { buildGradeTable } from '../../../src/domain/grading/gradeTable';
import { parsePastedGrades } from '../../../src/domain/grading/paste';
import { createRecord } from '../../support/records';

const schoolClass = createRecord('classes');
const students = [1, 2, 3].map(() => createRecord('students'));
const [student] = students;
const exam = createRecord('assessments', { date: '2027-01-04' });
const oral = createRecord('assessments', { type: 'oral', date: '2027-01-05' });

const createTable = (overrides = {}) =>
  buildGradeTable({
    schoolClass,
    students,
    assessments: [oral, exam],
    grades: [],
    absences: [],
    ...overrides,
  });

describe('a student who was absent on the day of an exam', () => {
  const absence = createRecord('absences', { studentId: student.id, date: exam.date });

  it('is still to write', () => {
    expect(createTable({ absences: [absence] }).getCell(student, exam).status).toBe('stillToWrite');
  });

  it('gets no grade for it', () => {
    expect(createTable({ absences: [absence] }).getAverage(student).value).toBeNull();
  });

  it('is graded after writing it', () => {
    const grade = createRecord('grades', { assessmentId: exam.id, studentId: student.id });

    const table = createTable({ absences: [absence], grades: [grade] });

    expect(table.getCell(student, exam).status).toBe('graded');
  });

  it('is not still to write after only being late', () => {
    const table = createTable({ absences: [{ ...absence, lateMinutes: 10 }] });

    expect(table.getCell(student, exam).status).toBe('empty');
  });
});

describe('parsePastedGrades', () => {
  const pasteText = (text, rowIndex = 0) =>
    parsePastedGrades(text, createTable(), { rowIndex, columnIndex: 0 });

  it('fills a column copied from Excel, keeping the position of blank cells', () => {
    expect(pasteText('2,5\r\n\r\n3+\r\n').edits).toEqual([
      { assessmentId: exam.id, studentId: students[0].id, input: { value: 2.5 } },
      { assessmentId: exam.id, studentId: students[2].id, input: { value: 2.75 } },
    ]);
  });

  it('fills several columns', () => {
    expect(pasteText('1\t2').edits.map((edit) => edit.assessmentId)).toEqual([exam.id, oral.id]);
  });

  it('names the line of a value outside the scale', () => {
    expect(pasteText('2\n7\n3')).toEqual({ error: 'outsideScale', lineNumber: 2, text: '7' });
  });

  it('refuses more lines than there are students below the selection', () => {
    expect(pasteText('1\n2\n3', 1)).toEqual({ error: 'outsideTable', lineNumber: 3, text: '3' });
  });

  it('refuses a value that falls on a student who had left', () => {
    const table = createTable({ students: [{ ...student, leftOn: '2026-12-18' }] });

    expect(parsePastedGrades('2', table, { rowIndex: 0, columnIndex: 0 }).error).toBe(
      'notEnrolled',
    );
  });
});

describe('the table that follows a change', () => {
  const grade = createRecord('grades', { assessmentId: exam.id, studentId: student.id, value: 2 });
  const oralGrade = createRecord('grades', {
    ...grade,
    id: 'oral',
    assessmentId: oral.id,
    value: 4,
  });
  const records = { assessments: [oral, exam], grades: [grade, oralGrade], absences: [] };

  function createRowsAround(overrides, rowStudent = student) {
    const rowBefore = createTable(records).getRow(rowStudent);
    return { rowBefore, rowAfter: createTable({ ...records, ...overrides }).getRow(rowStudent) };
  }

  it('reuses the row of a student whose grades are unchanged', () => {
    const { rowBefore, rowAfter } = createRowsAround({ grades: [grade] }, students[1]);

    expect(rowAfter).toBe(rowBefore);
  });

  it.each([
    ['an edited grade', { grades: [{ ...grade, value: 4 }, oralGrade] }, 4],
    ['a cleared grade', { grades: [grade] }, 2],
    [
      'new weights',
      {
        assessments: [
          { ...oral, weight: 3 },
          { ...exam, weight: 1 },
        ],
      },
      3.5,
    ],
    [
      'new grade groups',
      { schoolClass: { ...schoolClass, gradeGroups: [{ types: ['oral'], share: 100 }] } },
      4,
    ],
  ])('averages with %s', (_change, overrides, expectedAverage) => {
    expect(createRowsAround(overrides).rowAfter.average.value).toBe(expectedAverage);
  });

  it('shows a new absence on the day of an exam', () => {
    const absence = createRecord('absences', { studentId: students[1].id, date: exam.date });

    const { rowAfter } = createRowsAround({ absences: [absence] }, students[1]);

    expect(rowAfter.getCell(exam).status).toBe('stillToWrite');
  });
});
