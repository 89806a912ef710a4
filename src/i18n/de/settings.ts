import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: 'Einstellungen',
  version: 'Kladde {{version}}',
  identity: {
    email: 'Per E-Mail-Link angemeldet',
    sso: 'Über Ihre Schule angemeldet',
    encrypted: 'Ende-zu-Ende-verschlüsselt',
  },
  teaching: {
    title: 'Unterricht',
    GradeScales: 'Notenskalen',
    Timetable: 'Stundenplan',
    BellTimes: 'Stundenzeiten',
    SchoolYear: 'Schuljahr und Ferien',
    NewSchoolYear: 'Neues Schuljahr',
  },
  data: {
    title: 'Ihre Daten',
    Backup: 'Sicherung',
    RecentlyDeleted: 'Zuletzt gelöscht',
    Privacy: 'Datenschutz',
  },
  appearance: {
    title: 'Darstellung',
    language: 'Sprache',
    theme: 'Design',
    system: 'Automatisch',
    en: 'English',
    de: 'Deutsch',
    light: 'Hell',
    dark: 'Dunkel',
  },
  security: {
    title: 'Sicherheit',
    appLock: 'App-Sperre',
    lockAfter_one: 'Nach {{count}} Minute ohne Eingabe',
    lockAfter_other: 'Nach {{count}} Minuten ohne Eingabe',
    lockOnRestart: 'Nur beim Schließen von Kladde',
    changePin: 'PIN ändern',
    changePinHint: 'Jedes Gerät hat seine eigene PIN.',
    savePin: 'Neue PIN speichern',
    pinChanged: 'PIN geändert',
    newCode: 'Neuer Notfallcode',
    newCodeHint:
      'Braucht eine Verbindung. Behalten Sie den alten Code, bis Kladde den neuen bestätigt.',
    activateCode: 'Alten Code ersetzen',
    codeChanged: 'Ihr neuer Notfallcode gilt ab sofort',
    lockNow: 'Jetzt sperren',
  },
  account: {
    title: 'Konto',
    signOut: 'Abmelden',
    signOutTitle: 'Abmelden?',
    signOutMessage:
      'Ihre Daten bleiben verschlüsselt auf diesem Gerät. Zum erneuten Anmelden ist eine Verbindung nötig.',
    signOutPending_one:
      '{{count}} Änderung ist noch nicht synchronisiert. Sie bleibt verschlüsselt auf diesem Gerät und wird hochgeladen, wenn Sie sich hier wieder anmelden.',
    signOutPending_other:
      '{{count}} Änderungen sind noch nicht synchronisiert. Sie bleiben verschlüsselt auf diesem Gerät und werden hochgeladen, wenn Sie sich hier wieder anmelden.',
    removeData: 'Meine Daten von diesem Gerät entfernen',
    removeDataHint: 'Für gemeinsam genutzte Computer und Geräte, die Sie weitergeben',
    removeTitle: 'Ihre Daten von diesem Gerät entfernen?',
    removeMessage:
      'Sie werden abgemeldet; Einträge, Dateien und PIN werden hier gelöscht. Was synchronisiert ist, bleibt auf dem Server. Prüfen Sie, ob Sie Ihren Notfallcode haben: Ohne ihn oder ein anderes Gerät können Sie Ihre Daten nicht mehr öffnen.',
    removePending_one: '{{count}} Änderung ist nicht synchronisiert und geht verloren.',
    removePending_other: '{{count}} Änderungen sind nicht synchronisiert und gehen verloren.',
    removeConfirm: 'Meine Daten entfernen',
    delete: 'Mein Konto löschen',
  },
};
