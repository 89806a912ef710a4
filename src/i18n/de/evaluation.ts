import type { Translation } from '../translation';

export const evaluation: Translation<'evaluation'> = {};
