import type { Translation } from '../translation';

export const classes: Translation<'classes'> = {
  save: {
    undo: 'Rückgängig',
    failed:
      'Diese Änderung wurde nicht gespeichert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
};
