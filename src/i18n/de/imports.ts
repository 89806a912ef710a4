import type { Translation } from '../translation';

export const imports: Translation<'imports'> = {};
