import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AssessmentScreen } from '../../src/screens/grades/assessment/AssessmentScreen';
import { GradesTab } from '../../src/screens/grades/GradesTab';
import { OralMarkSheet } from '../../src/screens/grades/oral/OralMarkSheet';
import { GradeScalesScreen } from '../../src/screens/grades/settings/GradeScalesScreen';
import { StudentScreen } from '../../src/screens/student/StudentScreen';
import { CLASS_ID, createRecord } from '../support/records';
import { fillField, renderScreen } from '../support/render';

const mia = createRecord('students', { firstName: 'Mia', lastName: 'Adler' });
const ben = createRecord('students', { firstName: 'Ben', lastName: 'Berg' });
const exam = createRecord('assessments', { title: 'Fractions', weight: 2 });
const oral = createRecord('assessments', { title: 'Talk', type: 'oral', date: '2027-01-05' });
const examGrade = createRecord('grades', { assessmentId: exam.id, studentId: mia.id, value: 2 });
const oralGrade = createRecord('grades', { assessmentId: oral.id, studentId: mia.id, value: 3 });
const pointsExam = { ...exam, maxPoints: 50 };

const renderWithClass = (element, records = {}) =>
  renderScreen(element, {
    records: {
      classes: [createRecord('classes')],
      students: [mia, ben],
      assessments: [exam, oral],
      ...records,
    },
  });

const pressElement = (element) => act(async () => fireEvent.press(element));
const pressLabel = async (label) => pressElement(await screen.findByLabelText(label));
const pressText = async (text) => pressElement(await screen.findByText(text));

const expectLabel = async (label) => expect(await screen.findByLabelText(label)).toBeOnTheScreen();
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('GradesTab', () => {
  const tab = <GradesTab classId={CLASS_ID} />;

  it('moves on to the next student who is still in the class', async () => {
    const formerStudent = createRecord('students', { lastName: 'Arnold', leftOn: '2026-10-01' });
    await renderWithClass(tab, { students: [mia, formerStudent, ben] });

    await pressLabel('Mia Adler, Fractions: no grade');
    await pressLabel('2');
    await pressLabel('3.25');

    await expectLabel('Average, Mia Adler: 2.00');
    await expectLabel('Average, Ben Berg: 3.25');
  });

  it('keeps the comment of a grade that is cleared and entered again', async () => {
    const grades = [{ ...examGrade, comment: 'Neat' }];
    const { loadRecords } = await renderWithClass(tab, { grades });

    await pressLabel(/^Mia Adler, Fractions: 2/);
    await pressLabel('Clear grade');
    await pressLabel('3');

    await expectLabel('Average, Mia Adler: 3.00');
    expect(await loadRecords('grades', CLASS_ID)).toMatchObject([{ comment: 'Neat' }]);
  });

  it('saves a typed exam note when the screen is closed', async () => {
    const { loadRecords } = await renderWithClass(tab, { assessments: [] });

    await pressText('New assessment');
    await fillField('Exam note', 'Task 3 was too hard');
    screen.unmount();

    expect(await loadRecords('assessments', CLASS_ID)).toMatchObject([
      { note: 'Task 3 was too hard' },
    ]);
  });

  it('grades points that are typed on the keypad', async () => {
    await renderWithClass(tab, {
      classes: [createRecord('classes', { gradeScale: '15-0' })],
      assessments: [pointsExam],
    });

    await pressLabel('Mia Adler, Fractions: no grade');
    for (const key of ['2', '7', '.', '5', 'Next student']) await pressLabel(key);

    await expectLabel('Mia Adler, Fractions: 7, Points 27.5');
  });

  it('shows a grade as busy until it is stored', async () => {
    const { session } = await renderWithClass(tab);
    jest.spyOn(session.records, 'saveChanges').mockReturnValueOnce(new Promise(() => {}));

    await pressLabel('Mia Adler, Fractions: no grade');
    await pressLabel('2');

    expect(await screen.findByLabelText('Mia Adler, Fractions: 2')).toBeBusy();
  });

  it('does not show a grade whose write failed', async () => {
    const { session } = await renderWithClass(tab);
    jest.spyOn(session.records, 'saveChanges').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressLabel('Mia Adler, Fractions: no grade');
    await pressLabel('2');
    await expectText('Try again');

    await expectLabel('Mia Adler, Fractions: no grade');
  });

  it('keeps a grade whose write failed, and stores it on a retry', async () => {
    const { session, loadRecords } = await renderWithClass(tab);
    jest.spyOn(session.records, 'saveChanges').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressLabel('Mia Adler, Fractions: no grade');
    await pressLabel('2');
    await pressText('Try again');

    await expectLabel('Mia Adler, Fractions: 2');
    expect(await loadRecords('grades', CLASS_ID)).toMatchObject([{ value: 2 }]);
  });

  it('refuses a typed value outside the scale', async () => {
    const { loadRecords } = await renderWithClass(tab);

    await pressLabel('Mia Adler, Fractions: no grade');
    await pressLabel('Comment and history');
    await fillField('Grade', '7');
    await pressText('Done');

    await expectText('Value outside scale');
    expect(await loadRecords('grades', CLASS_ID)).toEqual([]);
  });

  it('stores a comment on a grade', async () => {
    await renderWithClass(tab, { grades: [examGrade] });

    await pressLabel('Mia Adler, Fractions: 2');
    await pressLabel('Comment and history');
    await fillField('Comment', 'Careful work');
    await pressText('Done');

    await expectLabel('Mia Adler, Fractions: 2, with comment');
  });
});

describe('AssessmentScreen', () => {
  it('regrades the exam when its key changes', async () => {
    await renderWithClass(<AssessmentScreen classId={CLASS_ID} assessmentId={exam.id} />, {
      assessments: [pointsExam],
      grades: [{ ...examGrade, points: 43 }],
    });
    await expectText('2.00');

    await pressText('Edit key');
    await pressText('Upper school');
    await pressText('Save');

    await expectText('1.00');
  });
});

describe('StudentScreen', () => {
  const profile = <StudentScreen classId={CLASS_ID} studentId={mia.id} />;

  it('shows the sum behind the average', async () => {
    await renderWithClass(profile, { grades: [examGrade, oralGrade] });

    await pressText('2.33');

    await expectText('7 ÷ 3 = 2.33');
  });

  it('sets a report grade only when the teacher picks one', async () => {
    await renderWithClass(profile, { grades: [examGrade] });

    await pressLabel('Report grade of Mia Adler, First half-year: not set');
    await pressLabel('3');

    await expectLabel('Report grade of Mia Adler, First half-year: 3');
  });

  it('saves a typed note when the screen is closed', async () => {
    const { loadRecords } = await renderWithClass(profile);

    await pressText('Add note');
    await fillField('Note', 'Needs a front seat');
    screen.unmount();

    expect(await loadRecords('notes', CLASS_ID)).toMatchObject([{ text: 'Needs a front seat' }]);
  });

  it('does not save a note that is discarded', async () => {
    const { loadRecords } = await renderWithClass(profile);

    await pressText('Add note');
    await fillField('Note', 'Needs a front seat');
    await pressElement(screen.getByRole('button', { name: 'Close' }));
    await pressText('Discard');

    expect(await loadRecords('notes', CLASS_ID)).toEqual([]);
  });

  it('adds a note', async () => {
    await renderWithClass(profile);

    await pressText('Add note');
    await fillField('Note', 'Needs a front seat');
    await pressText('Save');

    await expectText('Needs a front seat');
  });
});

describe('GradeScalesScreen', () => {
  it('says why the scale of a class with grades cannot change', async () => {
    await renderWithClass(<GradeScalesScreen />, { grades: [examGrade, oralGrade] });

    await pressText('7b Maths');
    await pressText('15–0');

    await expectText(/2 grades would mean something else/);
  });

  it('stores groups with shares, each type in one group', async () => {
    await renderWithClass(<GradeScalesScreen />);

    await pressText('7b Maths');
    await pressText('Groups with shares');
    await fillField('Share of group 1', '2');
    await fillField('Share of group 2', '1');
    await pressElement(screen.getAllByText('Other')[0]);
    await pressText('Save');

    await expectText('Groups: 2 (Exam, Other) : 1 (Oral, Homework)');
  });
});

describe('OralMarkSheet', () => {
  it('stores the mark and the day’s assessment with one tap', async () => {
    const onClose = jest.fn();
    const { loadRecords } = await renderWithClass(
      <OralMarkSheet student={mia} date="2027-01-08" onClose={onClose} />,
      { assessments: [] },
    );

    await pressLabel('1.75');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    const [assessment] = await loadRecords('assessments', CLASS_ID);
    expect(assessment).toMatchObject({ type: 'oral', date: '2027-01-08' });
    expect(await loadRecords('grades', CLASS_ID)).toMatchObject([
      { assessmentId: assessment.id, studentId: mia.id, value: 1.75 },
    ]);
  });
});
