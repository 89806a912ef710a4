import type { Translation } from '../translation';

export const seating: Translation<'seating'> = {};
