import type { Translation } from '../translation';

export const library: Translation<'library'> = {};
