import { buildInsert, type RecordChange } from '../../src/domain/records/changes';
import type { ClassContext } from './context';
import { getItemAtFraction } from './random';
import { ABSENCE_REASONS, FIRST_NAMES, LAST_NAMES, STUDENT_NOTES } from './texts';

const SEAT_COLUMN_COUNT = 6;
const ABSENCE_PROBABILITY = 0.06;
const NOTE_PROBABILITY = 0.4;

/** No two students of a class with up to 50 share a first or a last name. */
export function buildStudents({ classId, random, students }: ClassContext): RecordChange[] {
  const firstNames = random.shuffleItems(FIRST_NAMES);
  const lastNames = random.shuffleItems(LAST_NAMES);
  return students.map(({ id }, index) =>
    buildInsert('students', id, {
      classId,
      firstName: firstNames[index % firstNames.length] ?? '',
      lastName: getItemAtFraction(lastNames, (index + 0.5) / students.length),
      notes: '',
    }),
  );
}

export function buildSeatingPlan(context: ClassContext): RecordChange {
  const { classId, random, students } = context;
  const cols = Math.max(SEAT_COLUMN_COUNT, Math.ceil(Math.sqrt(students.length)));
  return buildInsert('seatingPlans', context.createId(), {
    classId,
    name: 'Rows',
    rows: Math.ceil(students.length / cols),
    cols,
    seats: random.shuffleItems(students).map(({ id }, index) => ({
      row: Math.floor(index / cols),
      col: index % cols,
      studentId: id,
    })),
    aisles: [1, 3],
    active: true,
    activatedAt: context.now,
  });
}

export function buildAbsences(context: ClassContext): RecordChange[] {
  const { classId, pastDays, random, students } = context;
  return pastDays.flatMap(({ date, periods }) =>
    students
      .filter(() => random.drawBoolean(ABSENCE_PROBABILITY))
      .map(({ id: studentId }) => {
        const isLate = random.drawBoolean(0.2);
        const excused = !isLate && random.drawBoolean(0.95);
        const missedPeriods = random.drawBoolean(0.6) ? 'day' : periods;
        return buildInsert('absences', context.createId(), {
          classId,
          studentId,
          date,
          periods: isLate ? periods.slice(0, 1) : missedPeriods,
          excused,
          reason: excused ? random.drawItem(ABSENCE_REASONS) : '',
          lateMinutes: isLate ? random.drawItem([5, 5, 10, 15]) : 0,
        });
      }),
  );
}

export function buildStudentNotes(context: ClassContext): RecordChange[] {
  const { classId, pastDays, random, students } = context;
  return pastDays
    .filter(() => random.drawBoolean(NOTE_PROBABILITY))
    .map(({ date }) =>
      buildInsert('notes', context.createId(), {
        classId,
        studentId: random.drawItem(students).id,
        text: random.drawItem(STUDENT_NOTES),
        date,
      }),
    );
}
