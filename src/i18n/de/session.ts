import type { Translation } from '../translation';

export const session: Translation<'session'> = {
  signIn: {
    title: 'Willkommen bei Kladde',
    subtitle: 'Ihr Klassenbuch: verschlüsselt und auch ohne Netz bereit.',
    email: 'E-Mail-Adresse',
    emailHint:
      'Wir senden Ihnen einen Link. Es gibt kein Passwort; die erste Anmeldung legt Ihr Konto an.',
    sendLink: 'Anmeldelink senden',
    offline: 'Gehen Sie zum Anmelden einmal online.',
    or: 'oder',
    switchLanguage: 'English',
  },
  linkSent: {
    title: 'Sehen Sie in Ihr Postfach',
    message: 'Wir haben einen Anmeldelink an {{email}} gesendet. Öffnen Sie ihn auf diesem Gerät.',
    resend: 'Erneut senden oder Adresse ändern',
  },
  link: {
    signingIn: 'Sie werden angemeldet',
    confirmTitle: 'E-Mail-Adresse bestätigen',
    confirmSubtitle:
      'Dieser Link wurde auf einem anderen Gerät oder in einem anderen Browser angefordert. Geben Sie die Adresse ein, an die er ging.',
    confirm: 'Anmelden',
  },
  keyCheck: {
    title: 'Ihr Konto wird geöffnet',
    failedTitle: 'Kladde erreicht den Server nicht',
  },
  storageFailed: {
    title: 'Kladde kann den Speicher dieses Geräts nicht nutzen',
    subtitle:
      'Prüfen Sie, ob das Gerät freien Speicher hat, ob Kladde Daten speichern darf und ob Kladde aktuell ist.',
    manyTeachers:
      'Haben sich seit dem Öffnen dieser Seite mehrere neue Lehrkräfte angemeldet, fehlt der Platz für eine weitere. Laden Sie die Seite neu, um Platz zu schaffen. Dabei geht nichts verloren.',
  },
  draftsKept: 'Ihre Eingaben sind noch da. Sie finden sie im selben Formular.',
  step: 'Schritt {{step}} von {{stepCount}}',
  signedInAs: 'Angemeldet als {{name}}',
  schoolAccount: 'Schulkonto',
  switchAccount: 'Anderes Konto verwenden',
  pin: {
    title: 'PIN festlegen',
    subtitle: 'Sie entsperrt Kladde auf diesem Gerät, auch ohne Netz, und verlässt das Gerät nie.',
    label: 'PIN',
    current: 'Bisherige PIN',
    new: 'Neue PIN',
    repeat: 'PIN wiederholen',
    show: 'Eingabe anzeigen',
    hide: 'Eingabe verbergen',
    numericHint: 'Mindestens {{count}} Ziffern.',
    textHint:
      'Mindestens {{count}} Zeichen. Buchstaben sind erlaubt: Ein paar Wörter eignen sich gut.',
    tooShort: 'Diese PIN ist zu kurz. {{rule}}',
    notNumeric: 'Verwenden Sie nur Ziffern.',
    predictable: 'Diese PIN ist zu leicht zu erraten. Wählen Sie eine andere.',
    mismatch: 'Die beiden PINs stimmen nicht überein.',
    required: 'Geben Sie Ihre PIN ein.',
    wait: 'Zu viele falsche PINs. Versuchen Sie es in {{time}} erneut.',
  },
  newCode: {
    title: 'Ihr Notfallcode',
    subtitle: 'Sie brauchen ihn für ein weiteres Gerät und wenn Sie Ihre PIN vergessen.',
    warningTitle: 'Er wird nur jetzt angezeigt',
    warning:
      'Wenn Sie diesen Code und alle Ihre Geräte verlieren, sind Ihre Daten verloren. Niemand kann sie wiederherstellen, auch nicht Ihre Schule oder Kladde.',
    save: 'Code speichern',
    print: 'Drucken',
    exportFailed: 'Das hat nicht geklappt. Bitte schreiben Sie den Code ab.',
    fileName: 'Kladde Notfallcode.txt',
    document:
      'Kladde-Notfallcode\n\n{{code}}\n\nKonto: {{account}}\nErstellt: {{date}}\n\nMit diesem Code fügen Sie ein Gerät hinzu und setzen eine vergessene PIN zurück.\nBewahren Sie ihn sicher und getrennt von Ihren Geräten auf. Zeigen Sie ihn niemandem.\n',
    stored: 'Ich habe den Code gesichert',
    confirmTitle: 'Notfallcode prüfen',
    confirmSubtitle: 'Tippen Sie das Ende des Codes von Ihrer Kopie ab.',
    confirmLabel: 'Letzte 8 Zeichen',
    confirmMismatch: 'So endet der Code nicht. Prüfen Sie Ihre Kopie.',
    showAgain: 'Code noch einmal anzeigen',
    finishSetUp: 'Einrichtung abschließen',
  },
  recovery: {
    enrolTitle: 'Dieses Gerät hinzufügen',
    enrolSubtitle: 'Geben Sie den Notfallcode ein, den Sie bei der Einrichtung gesichert haben.',
    resetTitle: 'PIN zurücksetzen',
    resetSubtitle:
      'Geben Sie Ihren Notfallcode ein. Alles auf diesem Gerät bleibt erhalten, auch was noch nicht synchronisiert ist.',
    label: 'Notfallcode',
    length: 'Ein Notfallcode hat 28 Zeichen in 7 Vierergruppen.',
    checksum: 'Der Code enthält einen Tippfehler. Prüfen Sie jedes Zeichen.',
    lostCode:
      'Code verloren? Öffnen Sie auf einem Gerät mit entsperrter Kladde die Einstellungen und wählen Sie „Neuer Notfallcode“.',
    conflictTitle: 'Ein anderes Gerät wurde zuerst eingerichtet',
    conflict:
      'Geben Sie den Notfallcode dieses anderen Geräts ein. Der eben hier angezeigte Code gilt nicht.',
    finish: 'Kladde öffnen',
  },
  unlock: {
    title: 'Kladde ist gesperrt',
    submit: 'Entsperren',
    forgotPin: 'PIN vergessen?',
    switchTitle: 'Anderes Konto verwenden?',
    switchMessage:
      '{{name}} wird abgemeldet. Daten und nicht synchronisierte Änderungen bleiben bis zur nächsten Anmeldung verschlüsselt auf diesem Gerät. Zum Anmelden ist eine Verbindung nötig.',
    switchConfirm: 'Abmelden',
  },
  biometrics: {
    label: 'Mit Fingerabdruck oder Gesicht entsperren',
    prompt: 'Kladde entsperren',
  },
  authErrors: {
    offline: 'Keine Verbindung. Gehen Sie zum Anmelden einmal online.',
    invalidEmail: 'Geben Sie eine E-Mail-Adresse wie name@schule.de ein.',
    invalidLink:
      'Dieser Anmeldelink ist abgelaufen oder wurde schon benutzt. Fordern Sie einen neuen an.',
    emailMismatch: 'Dieser Link wurde an eine andere Adresse gesendet.',
    tooManyRequests: 'Zu viele Versuche. Warten Sie ein paar Minuten.',
    disabled: 'Dieses Konto wurde gesperrt. Die Daten auf diesem Gerät bleiben erhalten.',
    unknown:
      'Die Anmeldung hat nicht geklappt. Versuchen Sie es erneut. Die Daten auf diesem Gerät bleiben erhalten.',
  },
  keyErrors: {
    wrongPin: 'Falsche PIN.',
    throttled: 'Zu viele falsche PINs. Warten Sie einen Moment.',
    wrongRecoveryCode: 'Das ist nicht der aktuelle Notfallcode dieses Kontos.',
    unverifiedRecoveryCode:
      'Dieses Gerät kennt den Code nicht. Falls Sie ihn kürzlich auf einem anderen Gerät erstellt haben, gehen Sie online und melden Sie sich neu an.',
    keyConflict: 'Auf dem Server liegt ein anderer Schlüssel für dieses Konto.',
    serverUnavailable:
      'Kladde erreicht den Server nicht. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    biometricsFailed: 'Fingerabdruck oder Gesicht wurden nicht bestätigt.',
    biometricsInvalidated:
      'Die Fingerabdrücke oder Gesichter auf diesem Gerät wurden geändert. Entsperren Sie mit der PIN und schalten Sie die Funktion in den Einstellungen wieder ein.',
  },
  unexpectedError: 'Das hat nicht geklappt. Es ging nichts verloren. Versuchen Sie es erneut.',
};
