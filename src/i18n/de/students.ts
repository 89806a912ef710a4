import type { Translation } from '../translation';

export const students: Translation<'students'> = {};
