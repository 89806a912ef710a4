import type { Translation } from '../translation';

export const timetable: Translation<'timetable'> = {};
