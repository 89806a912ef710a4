import {
  createAssessmentFormSchema,
  gradeGroupsFormSchema,
  gradingKeyFormSchema,
} from '../../../src/domain/grading/forms';

const listErrorPaths = (schema, values) =>
  schema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? [];

describe('the assessment form', () => {
  const values = {
    title: 'Exam 1',
    type: 'exam',
    date: '2027-01-08',
    weight: '0,5',
    note: '',
    maxPoints: null,
  };

  it('reads a weight with a decimal comma', () => {
    expect(createAssessmentFormSchema(0).parse(values).weight).toBe(0.5);
  });

  it.each(['', '0', '0.05', '10.5', 'x'])('refuses the weight "%s"', (weight) => {
    expect(listErrorPaths(createAssessmentFormSchema(0), { ...values, weight })).toEqual([
      'weight',
    ]);
  });

  it('refuses a maximum below points that are already entered', () => {
    const schema = createAssessmentFormSchema(42);

    expect(listErrorPaths(schema, { ...values, maxPoints: '40' })).toEqual(['maxPoints']);
  });
});

describe('the grading key form', () => {
  it('refuses a minimum that is not below that of the better grade', () => {
    const thresholds = [
      { value: 1, minPercent: '80' },
      { value: 2, minPercent: '80' },
    ];

    expect(listErrorPaths(gradingKeyFormSchema, { thresholds })).toEqual([
      'thresholds.1.minPercent',
    ]);
  });
});

describe('the groups form', () => {
  it('refuses groups that leave out an assessment type', () => {
    const groups = [
      { types: ['exam'], share: '50' },
      { types: ['oral', 'other'], share: '50' },
    ];

    expect(listErrorPaths(gradeGroupsFormSchema, { groups })).toEqual(['groups']);
  });
});
