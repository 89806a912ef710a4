import type { Translation } from '../translation';

export const sync: Translation<'sync'> = {
  badge: {
    accessibleName: 'Sync-Status: {{label}}',
    synced: 'Synchron',
    pending: '{{count}} ausstehend',
    downloading: 'Wird geladen',
    needsSignIn: 'Neu anmelden',
    error: 'Sync-Fehler',
  },
  download: {
    title: 'Ihr Klassenbuch wird geladen',
    waiting: 'Warten auf den Server',
    progress: '{{done}} von {{total}} Einträgen',
  },
  conflicts: {
    resolved_one: '{{count}} Konflikt gelöst',
    resolved_other: '{{count}} Konflikte gelöst',
    summary:
      'Zwei Geräte haben denselben Eintrag geändert. Der neuere Wert gilt, der andere bleibt erhalten.',
    review: 'Prüfen',
  },
};
