import fc from 'fast-check';

import {
  buildLessonInput,
  buildNewTimetable,
  buildPeriodCancellation,
  buildPlanCarryOver,
  buildPlanCopy,
  buildPostponeChanges,
  DEFAULT_BELL_TIMES,
  listBlocks,
  listLessons,
  listPostponeMoves,
} from '../../../src/domain/calendar';
import {
  applyChanges,
  createLesson,
  createSchedule,
  createSlot,
  listTopics,
  YEAR,
} from '../../support/calendar';
import { createEditContext, createId, createRecord } from '../../support/records';

const context = createEditContext('2027-01-08');
const AHEAD = { from: '2027-01-11', to: YEAR.endDate };
const monday = createSlot(1, 1);
const wednesday = createSlot(3, 1);

/** Stores `fieldsOfLessons` in the Monday and Wednesday lessons from 11 January on. */
function createPlannedClass(fieldsOfLessons) {
  const slots = [monday, wednesday];
  const generated = listLessons({ slots, lessons: [] }, YEAR, AHEAD);
  const lessons = fieldsOfLessons.map((fields, index) => {
    const { slot, date } = generated[index];
    return createLesson(slot, date, typeof fields === 'string' ? { topic: fields } : fields);
  });
  return createSchedule({ slots, lessons });
}

function setWeekdays(records, weekdays, from = '2027-01-11') {
  const drafts = weekdays.map((weekday) => ({
    weekday,
    period: 1,
    room: '101',
    weekPattern: 'all',
  }));
  const edit = { records, year: YEAR, bellTimes: DEFAULT_BELL_TIMES, from };
  return applyChanges(records, buildNewTimetable(edit, drafts, context));
}

describe('lessons planned ahead, when the timetable changes', () => {
  const records = createPlannedClass(['A', 'B', 'C']);

  test.each([
    ['later days', [2, 4], ['01-12 A', '01-14 B', '01-19 C']],
    ['earlier days', [1, 2], ['01-11 A', '01-12 B', '01-18 C']],
    ['one kept day', [3, 5], ['01-13 A', '01-15 B', '01-20 C']],
    ['fewer lessons', [3], ['01-13 A', '01-20 B', '01-27 C']],
    ['an added lesson', [1, 2, 3], ['01-11 A', '01-13 B', '01-18 C']],
    ['no lessons', [], ['01-11 A', '01-13 B', '01-18 C']],
  ])('keep their order with %s', (_name, weekdays, expected) => {
    expect(listTopics(setWeekdays(records, weekdays))).toEqual(expected);
  });

  test('end up alike whether the slots change one by one or at once', () => {
    const stepwise = [[3], [], [2], [2, 4]].reduce(
      (each, days) => setWeekdays(each, days),
      records,
    );
    expect(listTopics(stepwise)).toEqual(listTopics(setWeekdays(records, [2, 4])));
  });

  test('stay where the teacher gave a moved one a new topic', () => {
    const moved = setWeekdays(records, [3]);
    const third = listBlocks(moved, YEAR, AHEAD)[2].primary;
    const edited = applyChanges(moved, [buildLessonInput(third, { topic: 'Exam' }, context)]);
    expect(listTopics(setWeekdays(edited, [1, 3]))).toEqual(['01-11 A', '01-13 B', '01-27 Exam']);
  });

  test('stay before the date of the change', () => {
    expect(listTopics(setWeekdays(records, [5], '2027-01-18'))).toEqual([
      '01-11 A',
      '01-13 B',
      '01-22 C',
    ]);
  });

  test('stay in an extra lesson', () => {
    const extra = createRecord('lessons', { date: '2027-01-16', period: 1, topic: 'Trip' });
    const result = setWeekdays(createSchedule({ slots: [monday], lessons: [extra] }), [2]);
    expect(listTopics(result)).toEqual(['01-16 Trip']);
  });

  test('are never lost, doubled or reordered', () => {
    const timetables = fc.array(fc.subarray([1, 2, 3, 4, 5]), { minLength: 1, maxLength: 4 });
    const flagLists = fc.array(fc.boolean(), { maxLength: 40, size: 'max' });
    const property = fc.property(flagLists, timetables, (flags, steps) => {
      const topics = flags.map((isPlanned, index) => (isPlanned ? `T${index}` : ''));
      const result = steps.reduce(
        (each, days) => setWeekdays(each, days),
        createPlannedClass(topics),
      );
      expect(listTopics(result).map((line) => line.slice(6))).toEqual(topics.filter(Boolean));
    });
    fc.assert(property, { seed: 20270111, numRuns: 60 });
  });
});

describe('moving the plans on after a cancellation', () => {
  function postponeFirstLesson(records, range = AHEAD, today = context.today) {
    const [block, ...laterBlocks] = listBlocks(records, YEAR, range);
    const moves = listPostponeMoves(block, laterBlocks, today);
    return applyChanges(records, buildPostponeChanges(moves, context));
  }

  test('each plan moves one lesson on', () => {
    const result = postponeFirstLesson(createPlannedClass(['A', 'B', '', 'C']));
    expect(listTopics(result)).toEqual(['01-13 A', '01-18 B', '01-25 C']);
  });

  test('a cancelled lesson is skipped', () => {
    const result = postponeFirstLesson(createPlannedClass(['A', { status: 'cancelled' }]));
    expect(listTopics(result)).toEqual(['01-18 A']);
  });

  test('a lesson cancelled afterwards leaves the topics of past lessons', () => {
    const result = postponeFirstLesson(createPlannedClass(['A', 'B', 'C']), AHEAD, '2027-01-15');
    expect(listTopics(result)).toEqual(['01-13 B', '01-18 A', '01-20 C']);
  });

  test('the note stays with its date', () => {
    const { lessons } = postponeFirstLesson(createPlannedClass([{ topic: 'A', note: 'Snow' }]));
    expect(lessons).toMatchObject([
      { date: '2027-01-11', topic: '', note: 'Snow' },
      { date: '2027-01-13', topic: 'A', note: '' },
    ]);
  });

  test('no plan is lost at the end of the year', () => {
    const lastThreeLessons = { from: '2027-01-11', to: '2027-01-18' };
    const result = postponeFirstLesson(createPlannedClass(['A', '', 'B']), lastThreeLessons);
    expect(listTopics(result)).toEqual(['01-13 A', '01-18 B']);
  });
});

test('cancelling the first half of a double period hands its plan to the second', () => {
  const lessons = [createLesson(monday, '2027-01-11', { topic: 'A' })];
  const records = createSchedule({ slots: [monday, createSlot(1, 2)], lessons });
  const [block] = listBlocks(records, YEAR, AHEAD);
  const result = applyChanges(records, buildPeriodCancellation(block, block.lessons[0], context));
  expect(result.lessons).toMatchObject([
    { period: 1, status: 'cancelled', topic: '' },
    { period: 2, status: 'planned', topic: 'A' },
  ]);
});

describe('copying plans', () => {
  const parallelClass = createSchedule({ slots: [createSlot(5, 3)] });
  const targets = listBlocks(parallelClass, YEAR, AHEAD);

  test('a copy takes the plan and leaves the note and the status', () => {
    const plan = { topic: 'A', content: '<p>B</p>', homework: 'C', materialIds: [createId()] };
    const records = createPlannedClass([{ ...plan, note: 'About Mia', status: 'held' }]);
    const changes = buildPlanCopy(listBlocks(records, YEAR, AHEAD)[0], targets[0], context);
    expect(applyChanges(parallelClass, changes).lessons).toMatchObject([
      { ...plan, note: '', status: 'planned' },
    ]);
  });

  test('carried-over plans fill the lessons in order', () => {
    const sources = listBlocks(createPlannedClass(['A', '', 'B']), YEAR, AHEAD);
    const result = applyChanges(parallelClass, buildPlanCarryOver(sources, targets, context));
    expect(listTopics(result)).toEqual(['01-15 A', '01-22 B']);
  });
});
