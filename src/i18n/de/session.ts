import type { Translation } from '../translation';

export const session: Translation<'session'> = {};
