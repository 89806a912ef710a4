import type { Translation } from '../translation';

export const imports: Translation<'imports'> = {
  leftOut: 'Ausgelassen',
  file: {
    choose: 'Datei wählen',
    change: 'Ändern',
    sheet: 'Tabellenblatt',
    failed: 'Die Datei ließ sich nicht importieren',
    unreadable:
      'Sie ließ sich nicht lesen. Speichern Sie sie auf diesem Gerät und versuchen Sie es erneut.',
    privacy:
      'Die Datei wird auf diesem Gerät gelesen und nicht hochgeladen. Adressen und Geburtsdaten werden nie gespeichert.',
  },
  errors: {
    fileTooLarge: 'Die Datei ist größer als 5 MB. Exportieren Sie weniger Klassen oder Spalten.',
    tooManyRows: 'Die Liste hat mehr als 20.000 Zeilen. Exportieren Sie weniger Klassen.',
    tooManyStudents:
      'Die Tabelle hat mehr als 500 Zeilen. Behalten Sie nur die Zeilen dieser Klasse.',
    workbookTooLarge:
      'Die Arbeitsmappe ist entpackt zu groß. Kopieren Sie die Liste in eine neue Mappe oder speichern Sie sie als CSV.',
    unsupportedFormat:
      'Dies ist keine CSV-, Text- oder .xlsx-Datei, oder sie ist beschädigt oder hat ein Passwort. Speichern Sie sie erneut als .xlsx oder CSV.',
    unclosedQuote:
      'In Zeile {{rowNumber}} steht ein Anführungszeichen, das keine ganze Zelle umschließt. Entfernen oder ergänzen Sie es.',
    emptyFile: 'Die Datei ist leer.',
    noNameColumns:
      'Es wurden keine Namen gefunden. Überschreiben Sie die Spalten mit „Vorname“ und „Nachname“, darunter ein Name pro Zeile.',
    noGradeHeader:
      'Es wurde keine Kopfzeile gefunden. Sie braucht „Name“ oder „Vorname“ und „Nachname“, danach den Titel jeder Leistung.',
    noTimetableRows:
      'Dies ist kein Untis-Stundenplan. Die Zeilen brauchen Unterricht, Klasse, Lehrkraft, Fach, Raum, Wochentag und Stunde, wie in GPU001.TXT.',
  },
  columns: {
    title: 'Übernommene Spalten',
    oneNameColumn: 'Die Spalte für Vor- oder Nachname fehlt: Spalten prüfen',
    noHeader: 'Keine Kopfzeile gefunden: Spalten prüfen',
    firstName: 'Vorname',
    lastName: 'Nachname',
    fullName: 'Ganzer Name',
    className: 'Klasse',
    numbered: 'Spalte {{number}}',
    none: 'Keine',
  },
  exclusions: {
    noName: 'Kein Name',
    incompleteName: 'Vor- oder Nachname fehlt',
    misdecoded:
      'Unlesbare Buchstaben. Speichern Sie die Datei als .xlsx oder „CSV UTF-8“ oder korrigieren Sie den Namen',
    notStudent: 'Keine Schülerin, kein Schüler',
    repeatedHeader: 'Wiederholte Kopfzeile',
    deselected: 'Nicht ausgewählt',
  },
  entries: {
    title: 'Vorschau',
    swap: 'Namen tauschen',
    take: 'Zeile {{rowNumber}} übernehmen',
    firstName: 'Vorname, Zeile {{rowNumber}}',
    lastName: 'Nachname, Zeile {{rowNumber}}',
    leftOut: 'Ausgelassen: {{reason}}',
    existing: 'Schon in der Klasse',
    deactivated: 'Konto ist deaktiviert',
  },
  groups: {
    title: 'Klassen auswählen',
    selectAll: 'Alle wählen',
    unnamed: 'Ohne Klasse',
    className: 'Name der Klasse',
    classNameHint:
      'Die Datei nennt für diese Schüler/innen keine Klasse. Sie kommen in Ihre Klasse dieses Namens oder in eine neue.',
    tooMany: 'Die Klassenspalte nennt mehr als {{limit}} Klassen. Prüfen Sie die Spalten.',
  },
  paste: {
    title: 'Liste einfügen',
    label: 'Namen, einer pro Zeile',
    hint: '„Vorname Nachname“, „Nachname, Vorname“ oder Spalten aus einer Tabelle',
  },
  students: {
    title: 'Klassenlisten importieren',
    prompt: 'Eine Klasse oder die ganze Schule',
    hint: 'Eine .xlsx-, CSV- oder Textdatei aus WebUntis, SchILD, ASV, IServ, Moodle, Google Classroom, OneRoster oder Untis, oder Ihre eigene Tabelle. Bis 5 MB.',
    add_zero: 'Schüler/innen hinzufügen',
    add_one: '{{count}} Schüler/in hinzufügen',
    add_other: '{{count}} Schüler/innen hinzufügen',
    added_one: '{{count}} Schüler/in hinzugefügt',
    added_other: '{{count}} Schüler/innen hinzugefügt',
    tooMany:
      'Eine Klasse kann nicht mehr als {{limit}} Schüler/innen auf einmal aufnehmen. Wählen Sie die Spalte, in der die Klasse steht.',
  },
  timetable: {
    title: 'Stundenplan importieren',
    prompt: 'Ihr Stundenplan aus Untis',
    hint: 'Bitten Sie die Stundenplanung um den Export GPU001.TXT. Wählen Sie Ihr Kürzel, und Kladde legt Ihre Klassen und Stunden an.',
    teacherCode: 'Ihr Kürzel',
    fromHint: 'Stunden vor diesem Datum bleiben unverändert.',
    courses: 'Ihr Unterricht',
    newClass: 'Neue Klasse anlegen',
    import_one: '{{count}} Lerngruppe importieren',
    import_other: '{{count}} Lerngruppen importieren',
    imported: 'Stundenplan importiert',
    overlap:
      'Diese Stunden überschneiden sich mit {{names}}. Ordnen Sie den Unterricht unten dieser Klasse zu oder entfernen Sie zuerst deren Stunden aus Ihrem Stundenplan.',
    unreadableRows_one:
      'Zeile {{rowNumber}} hat keinen Wochentag oder keine Stunde und wird ausgelassen.',
    unreadableRows_other:
      '{{count}} Zeilen haben keinen Wochentag oder keine Stunde und werden ausgelassen, zuerst Zeile {{rowNumber}}.',
    skipped: {
      noClass: 'Keine Klasse, etwa bei einer Bereitschaft',
      outsideGrid: 'Außerhalb von Montag bis Freitag, 1. bis 12. Stunde',
      sharedPeriod:
        'Zwei Lerngruppen teilen sich diese Stunde. Tragen Sie sie im Stundenplan für ungerade und gerade Wochen ein.',
    },
    from: 'Gültig ab',
  },
  grades: {
    title: 'Noten importieren',
    prompt: 'Ihre eigene Notentabelle',
    hint: 'Eine .xlsx- oder CSV-Datei mit einer Zeile pro Schüler/in und einer Spalte pro Leistung. Zeilen mit „Datum“ und „Gewicht“ werden mitgelesen.',
    columns: 'Leistungen',
    unmatched: 'Namen zuordnen',
    addStudent: 'Neu in die Klasse aufnehmen',
    row: 'Zeile {{rowNumber}}: {{name}}',
    editColumn: '{{title}} bearbeiten',
    columnTitle: 'Titel',
    titleMissing: 'Geben Sie einen Titel ein',
    type: 'Art',
    date: 'Datum',
    noDate: 'Kein eindeutiges Datum in der Datei: heute',
    weight: 'Gewicht',
    weightValue: 'Gewicht {{weight}}',
    weightUnreadable: '„{{text}}“ ist kein Gewicht von 0,1 bis 10: Gewicht 1',
    weightInvalid: 'Geben Sie ein Gewicht von 0,1 bis 10 ein',
    import_one: '{{count}} Note importieren',
    import_other: '{{count}} Noten importieren',
    imported_one: '{{count}} Note importiert',
    imported_other: '{{count}} Noten importiert',
    rejected: {
      outsideScale: 'Wert außerhalb der Skala',
      ambiguousStudent: 'Der Name kommt zweimal vor. Ordnen Sie ihn unten zu.',
      takesPoints: 'Hier werden Punkte erfasst. Tragen Sie sie in die Notentabelle ein.',
      alreadyGraded: 'In Kladde steht hier eine andere Note, sie bleibt',
    },
  },
};
