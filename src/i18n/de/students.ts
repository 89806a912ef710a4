import type { Translation } from '../translation';

export const students: Translation<'students'> = {
  title: 'Profil',
  edit: 'Angaben bearbeiten',
  missing: 'Dieser Eintrag wurde gelöscht',
  missingHint: 'In den Einstellungen unter „Zuletzt gelöscht“ können Sie ihn wiederherstellen.',
  parentsMeeting: 'Elterngespräch',
  figures: { average: 'Durchschnitt', grades: 'Noten', missedLessons: 'Fehlstunden' },
  absences: 'Fehlzeiten',
  grades: 'Noten',
  showAll: 'Alle {{count}} zeigen',
  notes: {
    title: 'Notizen',
    general: 'Allgemein',
    add: 'Notiz hinzufügen',
    edit: 'Notiz bearbeiten',
    text: 'Notiz',
    textMissing: 'Schreiben Sie zuerst die Notiz',
    date: 'Datum',
    dateInvalid: 'Wählen Sie ein Datum',
    delete: 'Notiz löschen',
    deleted: 'Notiz gelöscht',
  },
};
