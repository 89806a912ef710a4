import fc from 'fast-check';

import {
  computePlanGeometry,
  DESK_HEIGHT,
  findPositionAt,
} from '../../../src/domain/seating/geometry';
import { buildPlanActivation, getActivePlan } from '../../../src/domain/seating/plans';
import { moveStudent, resolveSeats, shuffleSeats } from '../../../src/domain/seating/seats';
import { createRecord } from '../../support/records';

const students = ['Mia', 'Ben', 'Zoe'].map((firstName) => createRecord('students', { firstName }));
const [mia, ben, zoe] = students;
const createSeat = (student, row, col) => ({ row, col, studentId: student.id });
const createPlan = (fields = {}) => createRecord('seatingPlans', fields);

describe('moveStudent', () => {
  const seats = [createSeat(mia, 0, 0), createSeat(ben, 1, 1)];

  it('empties the previous seat', () => {
    expect(moveStudent(seats, mia.id, { row: 2, col: 3 })).toEqual([
      createSeat(ben, 1, 1),
      createSeat(mia, 2, 3),
    ]);
  });

  it('swaps with the student on a taken seat', () => {
    expect(moveStudent(seats, mia.id, { row: 1, col: 1 })).toEqual([
      createSeat(ben, 0, 0),
      createSeat(mia, 1, 1),
    ]);
  });

  it('unseats the occupant when the student had no seat', () => {
    expect(moveStudent(seats, zoe.id, { row: 1, col: 1 })).toEqual([
      createSeat(mia, 0, 0),
      createSeat(zoe, 1, 1),
    ]);
  });

  it('never gives a student two seats or a seat two students', () => {
    const move = fc.record({
      student: fc.constantFrom(...students),
      target: fc.option(fc.record({ row: fc.nat(1), col: fc.nat(1) })),
    });
    const property = fc.property(fc.array(move), (moves) => {
      const result = moves.reduce(
        (current, { student, target }) => moveStudent(current, student.id, target),
        [],
      );

      expect(new Set(result.map(({ studentId }) => studentId)).size).toBe(result.length);
      expect(new Set(result.map(({ row, col }) => `${row}/${col}`)).size).toBe(result.length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('resolveSeats', () => {
  it('frees the seat of a removed student', () => {
    const plan = createPlan({ seats: [createSeat(mia, 0, 0), createSeat(ben, 1, 1)] });

    expect(resolveSeats(plan, [ben])).toEqual([createSeat(ben, 1, 1)]);
  });

  it('unseats a student whose desk is outside a reduced grid', () => {
    expect(resolveSeats(createPlan({ rows: 2, seats: [createSeat(mia, 2, 0)] }), students)).toEqual(
      [],
    );
  });
});

describe('shuffleSeats', () => {
  it('seats everybody once, on the desks in use and then on the first free desks', () => {
    const plan = createPlan({ seats: [createSeat(zoe, 3, 4)], removedDesks: [{ row: 0, col: 0 }] });

    expect(shuffleSeats(plan, students, () => 0)).toEqual([
      createSeat(mia, 3, 4),
      createSeat(ben, 0, 1),
      createSeat(zoe, 0, 2),
    ]);
  });

  it('leaves students unseated when there are too few desks', () => {
    expect(shuffleSeats(createPlan({ rows: 1, cols: 2 }), students, () => 0.99)).toHaveLength(2);
  });
});

describe('the active plan', () => {
  const earlierPlan = createPlan({ activatedAt: '2027-01-04T08:00:00.000Z' });
  const laterPlan = createPlan({ activatedAt: '2027-01-05T08:00:00.000Z' });

  it('is the one activated last when two devices each activated one', () => {
    expect(getActivePlan([earlierPlan, laterPlan])).toBe(laterPlan);
  });

  it('can be changed on a device whose clock is behind', () => {
    const plans = [earlierPlan, laterPlan];

    const changes = buildPlanActivation(plans, earlierPlan, '2027-01-01T08:00:00.000Z');
    const changedPlans = plans.map((plan) => ({
      ...plan,
      ...changes.find(({ id }) => id === plan.id).patch,
    }));

    expect(getActivePlan(changedPlans).id).toBe(earlierPlan.id);
  });
});

describe('computePlanGeometry', () => {
  it('fits six columns and two aisles on a small phone', () => {
    const { width } = computePlanGeometry(createPlan({ cols: 6, aisles: [1, 3] }), 328);

    expect(width).toBeLessThanOrEqual(328);
  });

  it('shows the back right desk at the top left from the teacher’s desk', () => {
    const { frames } = computePlanGeometry(createPlan({ teacherView: true }), 400);

    expect(frames[0]).toEqual({ desk: { row: 3, col: 4 }, x: 0, y: 0 });
  });

  it.each([false, true])('finds each desk under its centre with teacherView %s', (teacherView) => {
    const geometry = computePlanGeometry(createPlan({ aisles: [0, 2], teacherView }), 400);

    const foundDesks = geometry.frames.map(({ x, y }) =>
      findPositionAt(geometry, { x: x + geometry.deskWidth / 2, y: y + DESK_HEIGHT / 2 }),
    );

    expect(foundDesks).toEqual(geometry.frames.map(({ desk }) => desk));
  });
});
