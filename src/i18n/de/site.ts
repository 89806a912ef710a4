import type { Translation } from '../translation';

export const site: Translation<'site'> = {};
