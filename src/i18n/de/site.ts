import type { Translation } from '../translation';

export const site: Translation<'site'> = {
  otherTab: {
    title: 'Kladde ist in einem anderen Tab geöffnet',
    hint: 'Kladde arbeitet immer nur in einem Tab. Alle Ihre Einträge bleiben gespeichert.',
    action: 'Kladde in diesem Tab verwenden',
    waitingHint: 'Kladde wartet auf den anderen Tab. Falls nichts passiert, schließen Sie ihn.',
  },
  unsupported: {
    title: 'Kladde kann hier nicht starten',
    hint: 'Öffnen Sie Kladde in einem aktuellen Browser unter einer Adresse, die mit https:// beginnt.',
  },
  update: {
    message: 'Eine neue Version von Kladde ist bereit.',
    install: 'Aktualisieren',
    postpone: 'Später',
  },
};
