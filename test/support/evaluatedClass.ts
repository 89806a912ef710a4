import { createRecord } from './records';

export const jan = createRecord('students', { firstName: 'Jan', lastName: 'Yılmaz' });
const olena = createRecord('students', { firstName: 'Олена', lastName: 'Коваль' });

const exam = createRecord('assessments', { title: 'Fractions', date: '2027-03-02', weight: 2 });
const oral = createRecord('assessments', { title: 'Talk', date: '2027-03-03', type: 'oral' });

const createGrade = (student, assessment, value) =>
  createRecord('grades', { studentId: student.id, assessmentId: assessment.id, value });

/**
 * 7b Maths, taught on Monday in periods 1 and 2, on Tuesday in 3 and on Wednesday in 4.
 * Jan averages 2.33 and Olena 5.00. 1 March 2027 is a Monday.
 */
export const EVALUATED_CLASS = {
  classes: [createRecord('classes')],
  students: [jan, olena],
  slots: [1, 1, 2, 3].map((weekday, index) =>
    createRecord('slots', { weekday, period: index + 1 }),
  ),
  assessments: [exam, oral],
  grades: [createGrade(jan, exam, 2), createGrade(jan, oral, 3), createGrade(olena, exam, 5)],
  notes: [createRecord('notes', { studentId: jan.id, date: '2027-03-03', text: 'Often tired' })],
};
