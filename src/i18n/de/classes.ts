import type { Translation } from '../translation';

export const classes: Translation<'classes'> = {};
