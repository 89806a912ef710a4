import type { Translation } from '../translation';

export const schools: Translation<'schools'> = {};
