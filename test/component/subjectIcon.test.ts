import { getSubjectIcon } from '../../src/screens/classes/subjectIcon';

test.each([
  ['Maths', 'calculator-outline'],
  [' MATHEMATIK ', 'calculator-outline'],
  ['M', 'calculator-outline'],
  ['Musik', 'musical-notes-outline'],
  ['Physics', 'magnet-outline'],
  ['Physical education', 'basketball-outline'],
  ['Spanisch', 'language-outline'],
])('the subject "%s" has the icon %s', (subject, expectedIcon) => {
  expect(getSubjectIcon(subject)).toBe(expectedIcon);
});

test.each(['', 'Ethik', 'Darstellendes Spiel'])(
  'the subject "%s" has the default icon',
  (subject) => {
    expect(getSubjectIcon(subject)).toBe('people-outline');
  },
);
