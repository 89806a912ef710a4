import type { Translation } from '../translation';
import { privacy } from './privacy';

export const schools: Translation<'schools'> = {
  signIn: {
    title: 'Über die Schule anmelden',
    school: 'Ihre Schule',
    hint: 'Sie melden sich auf der Seite Ihrer Schule an. Kladde sieht Ihr Passwort nie.',
    continue: 'Weiter zu {{name}}',
    noProviders: 'Noch ist keine Schule angebunden. Melden Sie sich mit Ihrer E-Mail-Adresse an.',
  },
  invite: {
    title: '{{name}} lädt Sie ein',
    chooseAccount:
      'Sie haben einen Schulzugang oder nutzen Kladde schon? Melden Sie sich unten damit an, so bleibt es bei einem Konto. Danach können Sie annehmen oder ablehnen.',
    continueAs: 'Oder weiter als {{email}}',
    sheetTitle: 'Der Schule beitreten',
    school: 'Lädt Sie ein',
    account: 'Dieses Konto tritt bei',
    consequence:
      'Die Schule sieht Ihren Namen und {{email}}. Ihre Klassen, Noten, Fehlzeiten und Notizen kann sie nicht lesen.',
    accept: 'Annehmen',
    decline: 'Ablehnen',
    accepted: 'Sie sind jetzt Mitglied: {{name}}',
    declined: 'Einladung abgelehnt: {{name}}',
    discard: 'Einladung verwerfen',
    storageFailed:
      'Einladungen lassen sich auf diesem Gerät nicht speichern. Öffnen Sie den Link nach der Anmeldung erneut.',
  },
  membership: {
    section: 'Schule',
    unknown: 'Ihre Schule',
    unavailable: 'Sichtbar, wenn Sie online und angemeldet sind',
    none: 'Keine Schule',
    noneHint: 'Zum Beitreten öffnen Sie die Einladung Ihrer Schule',
    member: 'Sie sind Mitglied',
    answerInvite: 'Einladung beantworten',
    leave: 'Verlassen',
    leaveTitle: '{{name}} verlassen?',
    leaveMessage:
      'Ihr Konto und alle Einträge bleiben erhalten. Für die Rückkehr brauchen Sie eine neue Einladung.',
  },
  admin: {
    title: 'Schulverwaltung',
    refresh: 'Aktualisieren',
    expired: 'Bitte melden Sie sich erneut an',
    expiredHint: 'Die Anmeldung zur Schulverwaltung gilt 12 Stunden.',
    noSchool: 'Richten Sie Ihre Schule ein',
    noSchoolHint: 'Geben Sie ihr einen Namen und laden Sie dann Ihr Kollegium ein.',
    create: 'Schule anlegen',
    rename: 'Schule umbenennen',
    name: 'Name der Schule',
    nameInvalid: 'Geben Sie einen Namen mit höchstens {{max}} Zeichen ein',
    teachers: 'Lehrkräfte',
    noTeachers: 'Noch keine Lehrkräfte',
    noTeachersHint: 'Laden Sie sie per E-Mail ein. Wer annimmt, erscheint hier.',
    remove: '{{name}} entfernen',
    removeTitle: '{{name}} entfernen?',
    removeMessage: 'Die Mitgliedschaft endet. Die Lehrkraft behält ihr Konto und ihre Einträge.',
    invite: 'Lehrkräfte einladen',
    invites: 'Einladungen',
    openInvites: 'Offene Einladungen',
    inviteAgain: '{{email}} erneut einladen',
    revoke: 'Einladung an {{email}} zurückziehen',
    revokeTitle: 'Einladung zurückziehen?',
    revokeMessage: '{{email}} kann damit nicht mehr beitreten.',
    revokeConfirm: 'Zurückziehen',
    status: {
      pending: 'Offen bis {{time}}',
      accepted: 'Angenommen',
      declined: 'Abgelehnt',
      revoked: 'Zurückgezogen',
      expired: 'Abgelaufen',
    },
    noAccess:
      'Die Einträge jeder Lehrkraft sind verschlüsselt. Die Schulverwaltung kann sie nicht lesen.',
    account: 'Ihr Konto',
    openRegister: 'Mein Klassenbuch öffnen',
    openRegisterHint: 'Wenn Sie auch unterrichten',
    signOut: 'Abmelden',
  },
  inviteForm: {
    addresses: 'E-Mail-Adressen',
    hint: 'Geben Sie eine Adresse ein oder fügen Sie eine Liste ein. Jede Einladung gilt einmal und {{days}} Tage lang.',
    empty: 'Geben Sie mindestens eine E-Mail-Adresse ein',
    invalidEntry: '„{{entry}}“ ist keine E-Mail-Adresse',
    tooMany: 'Laden Sie höchstens {{max}} Lehrkräfte auf einmal ein',
    send_one: 'Einladung senden',
    send_other: '{{count}} Einladungen senden',
    sending: 'Einladungen werden gesendet',
    sent_one: '1 Einladung gesendet',
    sent_other: '{{count}} Einladungen gesendet',
    unsent_one: 'Die E-Mail an diese Adresse wurde nicht gesendet. Versuchen Sie es später erneut.',
    unsent_other:
      'Die E-Mails an diese {{count}} Adressen wurden nicht gesendet. Versuchen Sie es später erneut.',
  },
  deletion: {
    title: 'Mein Konto löschen',
    consequences: {
      device: {
        title: 'Auf diesem Gerät',
        text: 'Ihre Klassen, Noten, Fehlzeiten, Notizen, Materialien und Schlüssel werden sofort entfernt.',
      },
      server: {
        title: 'Auf dem Server',
        text: 'Ihre Einträge, deren Verlauf, Ihre Dateien und Ihre Mitgliedschaft werden gelöscht. Aus den Sicherungen des Servers verschwinden sie binnen 30 Tagen.',
      },
      otherDevices: {
        title: 'Auf Ihren anderen Geräten',
        text: 'Alles wird entfernt, sobald Kladde dort wieder online ist.',
      },
      school: {
        title: 'Ihre Schule',
        text: 'Wenn nur Sie die Schule verwalten, wird sie samt Einladungen gelöscht. Die Lehrkräfte behalten ihre Einträge.',
      },
    },
    backupHint: 'Für Noten und Fehlzeiten können an Ihrer Schule Aufbewahrungsfristen gelten.',
    backup: 'Zuerst eine Sicherungsdatei speichern',
    startOver: 'Kein Code und kein anderes Gerät?',
    startOverHint:
      'Ohne Code und Gerät lassen sich Ihre Einträge nicht öffnen. Nach dem Löschen des Kontos können Sie neu beginnen. Öffnet sich Kladde noch auf einem Gerät, erstellen Sie stattdessen dort einen neuen Code.',
    acknowledge: 'Mir ist klar, dass sich das nicht rückgängig machen lässt',
    submit: 'Konto und Einträge löschen',
    confirmTitle: 'Ihr Konto löschen?',
    confirmMessage: 'Danach kann niemand Ihre Einträge zurückholen.',
    confirm: 'Endgültig löschen',
    failed: 'Die Löschung wurde nicht bestätigt. Ihre Einträge sind noch auf diesem Gerät.',
    done: 'Ihr Konto wurde gelöscht',
    wipeFailed:
      'Ihr Konto wurde gelöscht, aber dieses Gerät ließ sich nicht leeren. Kladde versucht es beim nächsten Start erneut.',
    wipedHere: 'Die Einträge eines gelöschten Kontos wurden von diesem Gerät entfernt',
  },
  errors: {
    unreachable:
      'Der Server ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    unknown: 'Das hat nicht geklappt. Bitte versuchen Sie es erneut.',
    cancelled: 'Die Anmeldung wurde abgebrochen.',
    'popup-blocked':
      'Ihr Browser hat das Anmeldefenster blockiert. Erlauben Sie Pop-ups und versuchen Sie es erneut.',
    'invalid-request':
      'Der Server hat die Anfrage abgelehnt. Prüfen Sie den Link oder aktualisieren Sie Kladde.',
    'sign-in-required': 'Ihre Anmeldung ist abgelaufen. Melden Sie sich zuerst erneut an.',
    'account-deleted': 'Dieses Konto wurde gelöscht.',
    'unknown-provider': 'Diese Schule ist nicht mehr an Kladde angebunden.',
    'provider-unavailable':
      'Die Anmeldung Ihrer Schule antwortet nicht. Versuchen Sie es später erneut.',
    'invalid-token':
      'Die Antwort Ihrer Schule ließ sich nicht prüfen. Passiert das wieder, wenden Sie sich an die IT Ihrer Schule.',
    'sign-in-expired':
      'Diese Anmeldung ist abgelaufen oder wurde schon verwendet. Bitte beginnen Sie neu.',
    'role-not-allowed':
      'Kladde ist für Lehrkräfte und die Schulverwaltung. Ihr Schulkonto gehört zu keiner dieser Gruppen.',
    'admin-required': 'Diese Seite kann nur die Schulverwaltung öffnen.',
    'school-not-found': 'Legen Sie zuerst die Schule an.',
    'teacher-not-found': 'Diese Lehrkraft ist nicht mehr Mitglied der Schule.',
    'invite-not-found':
      'Diese Einladung gilt nicht mehr. Öffnen Sie die neueste oder bitten Sie um eine neue.',
    'invite-expired': 'Diese Einladung ist abgelaufen. Bitten Sie Ihre Schule um eine neue.',
    'invite-revoked': 'Ihre Schule hat diese Einladung zurückgezogen.',
    'invite-used': 'Diese Einladung wurde schon beantwortet.',
    'other-school':
      'Sie gehören zu einer anderen Schule. Verlassen Sie diese zuerst in den Einstellungen.',
  },
  privacy,
};
