import type { Translation } from '../translation';

export const grades: Translation<'grades'> = {};
