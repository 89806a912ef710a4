import type { Translation } from '../translation';

export const absences: Translation<'absences'> = {};
