import type { Translation } from '../translation';

export const lessons: Translation<'lessons'> = {};
