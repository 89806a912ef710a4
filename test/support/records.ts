import { createHash } from 'node:crypto';

let idCount = 0;

export const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

export const deriveId = (...parts) =>
  createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

export const createEditContext = (today = '2027-01-08') => ({
  now: `${today}T09:00:00.000Z`,
  today,
  createId,
  deriveId,
});

export const CLASS_ID = createId();

const defaultFields = {
  classes: {
    id: CLASS_ID,
    name: '7b',
    subject: 'Maths',
    schoolYear: '2026/27',
    gradeScale: '1-6',
    archived: false,
  },
  students: { classId: CLASS_ID, firstName: 'Elif', lastName: 'Özdemir', notes: '' },
  slots: {
    classId: CLASS_ID,
    weekday: 1,
    period: 1,
    startTime: '08:00',
    endTime: '08:45',
    room: '101',
    weekPattern: 'all',
  },
  lessons: {
    classId: CLASS_ID,
    slotId: null,
    date: '2027-01-04',
    topic: '',
    content: '',
    homework: '',
    note: '',
    status: 'planned',
    materialIds: [],
  },
  assessments: {
    classId: CLASS_ID,
    title: 'Exam',
    type: 'exam',
    date: '2027-01-04',
    weight: 1,
    note: '',
  },
  grades: { classId: CLASS_ID, value: 2, comment: '' },
  reportGrades: { classId: CLASS_ID, term: 1, value: 2 },
  absences: {
    classId: CLASS_ID,
    date: '2027-01-04',
    periods: 'day',
    excused: false,
    reason: '',
    lateMinutes: 0,
  },
  notes: { classId: CLASS_ID, text: 'Note', date: '2027-01-04' },
  seatingPlans: { classId: CLASS_ID, name: 'Rows', rows: 4, cols: 5, seats: [], active: true },
  materials: {
    title: 'Worksheet',
    type: 'link',
    tags: [],
    localPath: null,
    remoteFileId: null,
    url: 'https://example.org/',
    sizeBytes: 0,
  },
};

/** Builds a stored record of `table`, with `overrides` applied to plausible defaults. */
export const createRecord = (table, overrides = {}) => ({
  id: createId(),
  ownerId: 'teacher',
  createdAt: '2026-09-01T08:00:00.000Z',
  updatedAt: '2026-09-01T08:00:00.000Z',
  deletedAt: null,
  version: 1,
  ...defaultFields[table],
  ...overrides,
});

export const createTableRecord = (table, overrides = {}) => ({
  table,
  record: createRecord(table, overrides),
});

export const createAbsence = (student, date, fields = {}) =>
  createRecord('absences', { studentId: student.id, date, ...fields });
