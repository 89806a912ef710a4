import { screen, waitFor } from '@testing-library/react-native';

import { appRoutes, getParentTab } from '../../src/navigation/routes';
import { createSlot } from '../support/calendar';
import { CLASS_ID, createRecord } from '../support/records';
import { renderScreen } from '../support/render';

const student = createRecord('students');
const assessment = createRecord('assessments');
const records = {
  classes: [createRecord('classes')],
  students: [student],
  assessments: [assessment],
  slots: [createSlot(3, 1)],
};
const params = {
  classId: CLASS_ID,
  studentId: student.id,
  assessmentId: assessment.id,
  date: '2027-03-10',
  period: '1',
};

test.each(Object.keys(appRoutes))('the route %s renders its screen', async (routeName) => {
  const { component: RouteScreen } = appRoutes[routeName];
  await renderScreen(<RouteScreen {...params} />, { records });

  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
});

test.each([
  ['GradeScales', 'Settings'],
  ['UnexcusedAbsences', 'Today'],
  ['Student', 'Classes'],
])('after a reload, %s lies on the tab %s', (routeName, expectedTab) => {
  expect(getParentTab(routeName)).toBe(expectedTab);
});
