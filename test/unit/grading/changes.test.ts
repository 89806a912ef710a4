import { buildAssessmentUpdate } from '../../../src/domain/grading/assessmentChanges';
import { listGradeEntries } from '../../../src/domain/grading/entries';
import { buildGradeChanges } from '../../../src/domain/grading/gradeChanges';
import {
  buildOralMarkChanges,
  getLastOralMarkDates,
  listOverdueStudents,
} from '../../../src/domain/grading/oralMarks';
import { buildReportGradeChanges } from '../../../src/domain/grading/reportGrades';
import { createEditContext, createId, createRecord } from '../../support/records';
import { createGradeRecords, STUDENT_ID } from './gradeRecords';

const context = createEditContext();
const schoolClass = createRecord('classes', { gradeScale: '15-0' });

describe('buildGradeChanges', () => {
  const target = { schoolClass, assessmentId: createId(), studentId: STUDENT_ID };
  const grade = createRecord('grades', { value: 12 });

  it('addresses the same record on every device', () => {
    const [firstChange] = buildGradeChanges(target, { value: 12 }, createEditContext());
    const [secondChange] = buildGradeChanges(target, { value: 9 }, createEditContext());

    expect(firstChange.id).toBe(secondChange.id);
  });

  it('stores a zero', () => {
    expect(buildGradeChanges(target, { value: 0 }, context)).toMatchObject([
      { patch: { value: 0, deletedAt: null } },
    ]);
  });

  it('does not edit the comment', () => {
    const [change] = buildGradeChanges({ ...target, grade }, { value: 9 }, context);

    expect(change.patch).not.toHaveProperty('comment');
  });

  it('writes nothing for an unchanged grade', () => {
    expect(buildGradeChanges({ ...target, grade }, { value: 12 }, context)).toEqual([]);
  });

  it('clears a grade by a soft delete', () => {
    expect(buildGradeChanges({ ...target, grade }, null, context)).toMatchObject([
      { id: grade.id, patch: { deletedAt: context.now } },
    ]);
  });

  it('throws for a value outside the scale', () => {
    expect(() => buildGradeChanges(target, { value: 17 }, context)).toThrow(RangeError);
  });
});

describe('buildReportGradeChanges', () => {
  it('keeps one record per half-year', () => {
    const records = { schoolClass, reportGrades: [] };

    const [firstId, secondId] = [1, 2].map(
      (term) => buildReportGradeChanges(records, { studentId: STUDENT_ID, term }, 9, context)[0].id,
    );

    expect(firstId).not.toBe(secondId);
  });
});

describe('buildAssessmentUpdate', () => {
  it('keeps the regraded values when the assessment stops taking points', () => {
    const gradingKey = { scale: '1-6', thresholds: [{ value: 1, minPercent: 80 }] };
    const records = createGradeRecords([{ maxPoints: 50, gradingKey, points: 41, value: 2 }]);

    const changes = buildAssessmentUpdate(records, records.assessments[0], { maxPoints: null });

    expect(changes[1]).toMatchObject({ id: records.grades[0].id, patch: { value: 1 } });
  });
});

describe('buildOralMarkChanges', () => {
  const key = { studentId: STUDENT_ID, date: '2027-01-08', title: 'Oral' };

  it('creates the same assessment on every device with the first mark of a day', () => {
    const records = createGradeRecords([]);

    const changes = buildOralMarkChanges(records, key, { value: 2 }, context);
    const otherDeviceChanges = buildOralMarkChanges(records, key, { value: 3 }, context);

    expect(changes).toMatchObject([
      { table: 'assessments', id: otherDeviceChanges[0].id, defaults: { type: 'oral' } },
      { table: 'grades', defaults: { assessmentId: changes[0].id } },
    ]);
  });

  it('writes only the grade once the day has its assessment', () => {
    const records = createGradeRecords([{ type: 'oral', lessonDate: key.date }]);

    expect(buildOralMarkChanges(records, key, { value: 2 }, context)).toMatchObject([
      { table: 'grades', defaults: { assessmentId: records.assessments[0].id } },
    ]);
  });
});

describe('listOverdueStudents', () => {
  const [ada, ben, cem, dana] = [1, 2, 3, 4].map(() => createRecord('students'));
  const listOverdue = (results, students) => {
    const entries = listGradeEntries(createGradeRecords(results));
    return listOverdueStudents(students, getLastOralMarkDates(entries, '2027-01-08'), '2027-01-08');
  };

  it('starts with students who have no oral mark, then the oldest marks', () => {
    const results = [
      { studentId: ada.id, type: 'oral', date: '2026-09-01', value: 2 },
      { studentId: ada.id, type: 'oral', date: '2027-01-05', value: 2 },
      { studentId: ben.id, type: 'oral', date: '2026-12-01', value: 2 },
      { studentId: cem.id, type: 'oral', date: '2026-11-01', value: 2 },
      { studentId: dana.id, type: 'exam', date: '2027-01-07', value: 2 },
    ];

    expect(listOverdue(results, [ada, ben, cem, dana])).toEqual([dana, cem, ben]);
  });

  it('leaves out a student who has a mark that day', () => {
    const results = [{ studentId: ada.id, type: 'oral', date: '2027-01-08', value: 2 }];

    expect(listOverdue(results, [ada, ben])).toEqual([ben]);
  });
});
