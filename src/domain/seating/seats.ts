import type { SeatingPlan, Student } from '../records';
import type { Desk } from '../records/seatingPlan';

export interface Seat extends Desk {
  studentId: string;
}

function isSameDesk(left: Desk, right: Desk): boolean {
  return left.row === right.row && left.col === right.col;
}

/** Every position of the grid, row by row from the front. */
export function listGridPositions({ rows, cols }: SeatingPlan): Desk[] {
  return Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols),
    col: index % cols,
  }));
}

export function hasDesk(plan: SeatingPlan, position: Desk): boolean {
  const { row, col } = position;
  const isInGrid = row >= 0 && row < plan.rows && col >= 0 && col < plan.cols;
  return isInGrid && !plan.removedDesks?.some((desk) => isSameDesk(desk, position));
}

/** The seats of `students` on existing desks, with at most one per student and one per desk. */
export function resolveSeats(plan: SeatingPlan, students: readonly Student[]): Seat[] {
  const unseatedIds = new Set(students.map(({ id }) => id));
  const seats: Seat[] = [];
  for (const { studentId, ...desk } of plan.seats) {
    if (!studentId || !unseatedIds.has(studentId)) continue;
    if (!hasDesk(plan, desk) || seats.some((seat) => isSameDesk(seat, desk))) continue;
    unseatedIds.delete(studentId);
    seats.push({ ...desk, studentId });
  }
  return seats;
}

export function findOccupant(
  seats: readonly Seat[],
  students: readonly Student[],
  desk: Desk,
): Student | undefined {
  const seat = seats.find((candidate) => isSameDesk(candidate, desk));
  return seat && students.find(({ id }) => id === seat.studentId);
}

export function listUnseatedStudents(
  seats: readonly Seat[],
  students: readonly Student[],
): Student[] {
  return students.filter(({ id }) => !seats.some((seat) => seat.studentId === id));
}

/**
 * Moves a student to `target`, or unseats them if `target` is null.
 * The occupant of `target` takes the student's previous seat, or is unseated if there was none.
 * Returns `seats` itself if the student is already there.
 */
export function moveStudent(seats: Seat[], studentId: string, target: Desk | null): Seat[] {
  const sourceSeat = seats.find((seat) => seat.studentId === studentId);
  const isUnchanged =
    sourceSeat && target ? isSameDesk(sourceSeat, target) : !sourceSeat && !target;
  if (isUnchanged) return seats;

  const otherSeats = seats.filter((seat) => seat !== sourceSeat);
  if (!target) return otherSeats;

  const targetSeat = otherSeats.find((seat) => isSameDesk(seat, target));
  return [
    ...otherSeats.filter((seat) => seat !== targetSeat),
    ...(sourceSeat && targetSeat ? [{ ...sourceSeat, studentId: targetSeat.studentId }] : []),
    { row: target.row, col: target.col, studentId },
  ];
}

/** Seats `students` in random order: on the desks in use first, then on free desks from the front. */
export function shuffleSeats(
  plan: SeatingPlan,
  students: readonly Student[],
  getRandom: () => number,
): Seat[] {
  const usedDesks = resolveSeats(plan, students);
  const freeDesks = listGridPositions(plan).filter(
    (desk) => hasDesk(plan, desk) && !usedDesks.some((used) => isSameDesk(used, desk)),
  );
  const remainingStudents = [...students];
  return [...usedDesks, ...freeDesks].flatMap(({ row, col }) =>
    remainingStudents
      .splice(Math.floor(getRandom() * remainingStudents.length), 1)
      .map(({ id }) => ({ row, col, studentId: id })),
  );
}

/** Returns `removedDesks` with the desk at `position` removed, or put back. */
export function toggleDesk(plan: SeatingPlan, position: Desk): Desk[] {
  const removedDesks = plan.removedDesks ?? [];
  return hasDesk(plan, position)
    ? [...removedDesks, position]
    : removedDesks.filter((desk) => !isSameDesk(desk, position));
}
