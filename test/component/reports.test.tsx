import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUpdate } from '../../src/domain/records/changes';
import { AbsencesTab } from '../../src/screens/absences/AbsencesTab';
import { UnexcusedAbsencesScreen } from '../../src/screens/absences/UnexcusedAbsencesScreen';
import { ConferenceSheetScreen } from '../../src/screens/evaluation/ConferenceSheetScreen';
import { EvaluationTab } from '../../src/screens/evaluation/EvaluationTab';
import { ParentsMeetingScreen } from '../../src/screens/evaluation/ParentsMeetingScreen';
import { StudentDataExportButton } from '../../src/screens/evaluation/StudentDataExportButton';
import { StudentSearchScreen } from '../../src/screens/evaluation/StudentSearchScreen';
import { EVALUATED_CLASS, jan } from '../support/evaluatedClass';
import { CLASS_ID, createAbsence, createId, createRecord } from '../support/records';
import { pressControl, renderScreen } from '../support/render';

const records = { ...EVALUATED_CLASS, absences: [createAbsence(jan, '2027-03-01')] };
const janParams = { classId: CLASS_ID, studentId: jan.id };

const renderWithClass = (element, ports = {}) =>
  renderScreen(element, { records, ports, now: new Date(2027, 2, 10, 9) });

async function exportPdfDocument({ pdf, share }) {
  await pressControl('button', 'Export PDF');
  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  return pdf.renderDocument.mock.calls[0][0];
}

test('an entry of the absence list opens for editing', async () => {
  await renderWithClass(<AbsencesTab classId={CLASS_ID} />);
  await pressControl('button', /Jan Yılmaz/);
  await pressControl('radio', 'School event');
  await pressControl('button', 'Save');
  expect(await screen.findByText('School event · Whole day')).toBeOnTheScreen();
});

test('a new absence needs a student', async () => {
  await renderWithClass(<AbsencesTab classId={CLASS_ID} />);
  await pressControl('button', 'Add absence');
  await pressControl('button', 'Save');
  expect(await screen.findByText('Choose a student.')).toBeOnTheScreen();
});

test('one press excuses all absences of a student', async () => {
  await renderWithClass(<UnexcusedAbsencesScreen />);
  await pressControl('button', 'Excuse all absences of Jan Yılmaz');
  expect(await screen.findByText('Everything is excused')).toBeOnTheScreen();
});

test('the evaluation says why a student needs attention', async () => {
  await renderWithClass(<EvaluationTab classId={CLASS_ID} />);
  expect(await screen.findByText('Failing average of 5.00')).toBeOnTheScreen();
});

test('pressing an average shows its sum', async () => {
  await renderWithClass(<EvaluationTab classId={CLASS_ID} />);
  await pressControl('button', /Overall average/);
  expect(await screen.findByText('17 ÷ 5 = 3.40')).toBeOnTheScreen();
});

test("choosing a student takes the notes out of the evaluation's export", async () => {
  const { ports } = await renderWithClass(<EvaluationTab classId={CLASS_ID} />);
  await pressControl('button', 'Evaluate: Whole class');
  await pressControl('radio', 'Jan Yılmaz');
  const document = await exportPdfDocument(ports);
  expect(document.subject).toBe('Jan Yılmaz');
  expect(JSON.stringify(document)).not.toContain('Often tired');
});

test('a failed export is reported', async () => {
  const pdf = { renderDocument: () => Promise.reject(new Error('Font asset is missing.')) };
  await renderWithClass(<ParentsMeetingScreen {...janParams} />, { pdf });
  await pressControl('button', 'Export PDF');
  expect(await screen.findByText('The export failed. Please try again.')).toBeOnTheScreen();
});

test("the parents' meeting of a deleted student does not fall back to the class", async () => {
  await renderWithClass(<ParentsMeetingScreen classId={CLASS_ID} studentId="deleted" />);
  expect(await screen.findByText('This student was deleted')).toBeOnTheScreen();
});

test("the search opens a student's meeting", async () => {
  const { getCurrentRoute } = await renderWithClass(<StudentSearchScreen />);
  fireEvent.changeText(await screen.findByLabelText('Name or class'), 'yilmaz 7b');
  await pressControl('button', /7b Maths/);
  expect(getCurrentRoute()).toEqual({ name: 'ParentsMeeting', params: janParams });
});

test('the conference sheet on a phone has the averages by type', async () => {
  await renderWithClass(<ConferenceSheetScreen classId={CLASS_ID} />);
  expect(await screen.findByText('Exam 2.00 · Oral 3.00')).toBeOnTheScreen();
});

test('the conference sheet of an empty class offers to add students', async () => {
  await renderScreen(<ConferenceSheetScreen classId={CLASS_ID} />, {
    records: { classes: [createRecord('classes')] },
  });
  expect(await screen.findByRole('button', { name: 'Add students' })).toBeOnTheScreen();
});

test("the export of all of a student's data has earlier values from the server", async () => {
  const { ports, session } = await renderWithClass(<StudentDataExportButton {...janParams} />);
  await act(async () => {
    await session.sync.syncNow();
    await session.records.saveChanges([buildUpdate('notes', records.notes[0], { text: 'Alert' })]);
    await session.sync.syncNow();
  });
  await pressControl('button', 'Export all data');
  const { rows } = (await exportPdfDocument(ports)).tables.find(({ title }) => title === 'Notes');
  expect(rows.map(([, text, , state]) => [text, state])).toEqual([
    ['Often tired', 'Earlier value'],
    ['Alert', 'Current'],
  ]);
});

test('the export of all data names an archived class that has the student too', async () => {
  const oldClass = createRecord('classes', {
    id: createId(),
    name: '6b',
    schoolYear: '2025/26',
    archived: true,
  });
  await renderScreen(<StudentDataExportButton {...janParams} />, {
    records: {
      classes: [...records.classes, oldClass],
      students: [jan, { ...jan, id: createId(), classId: oldClass.id }],
    },
  });
  await pressControl('button', 'Export all data');
  expect(await screen.findByText(/also in 6b Maths \(2025\/26\)\./)).toBeOnTheScreen();
});
