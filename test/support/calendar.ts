import { DEFAULT_BELL_TIMES, getSchoolYear, listBlocks } from '../../src/domain/calendar';
import { tableSchemas } from '../../src/domain/records';
import { deriveRecordId } from '../../src/domain/records/ids';
import { createRecord, deriveId } from './records';

export const YEAR = getSchoolYear('2026/27');
export const CHRISTMAS = { name: 'Christmas', from: '2026-12-23', to: '2027-01-08' };

export const createSlot = (weekday, period, overrides = {}) =>
  createRecord('slots', { weekday, period, ...DEFAULT_BELL_TIMES[period - 1], ...overrides });

/** Builds the stored lesson that `slot` generates on `date`. */
export const createLesson = (slot, date, overrides = {}) =>
  createRecord('lessons', {
    id: deriveRecordId(deriveId, 'lessons', { slotId: slot.id, date }),
    classId: slot.classId,
    slotId: slot.id,
    period: slot.period,
    date,
    ...overrides,
  });

export const createSchedule = (overrides = {}) => ({
  schoolClass: createRecord('classes'),
  slots: [],
  lessons: [],
  absences: [],
  ...overrides,
});

/** Returns the live `records` after `changes`. Throws if a change breaks its table's schema. */
export const applyChanges = (records, changes) =>
  changes.reduce((result, { table, id, patch, defaults }) => {
    const stored = result[table] ?? [];
    const record = {
      ...(stored.find((candidate) => candidate.id === id) ?? { id, ...defaults }),
      ...patch,
    };
    tableSchemas[table].parse(record);
    const others = stored.filter((candidate) => candidate.id !== id);
    return { ...result, [table]: record.deletedAt ? others : [...others, record] };
  }, records);

/** Lists "MM-DD topic" for each lesson of the year that has a topic. */
export const listTopics = (records, year = YEAR) =>
  listBlocks(records, year, { from: year.startDate, to: year.endDate })
    .flatMap(({ primary, secondaries }) => [primary, ...secondaries])
    .filter(({ record }) => record?.topic)
    .map(({ date, record }) => `${date.slice(5)} ${record.topic}`);
