import type { Translation } from '../translation';

export const backup: Translation<'backup'> = {
  account: {
    title: 'Sicherung',
    heading: 'Alles in einer Datei sichern',
    description:
      'Die Datei enthält alle Ihre Klassen, auch archivierte, mit Stundenplan und Bibliothek. Sie ist mit einem eigenen Code verschlüsselt und lässt sich in jedem Konto wiederherstellen.',
    create: 'Sicherung erstellen',
    save: 'Sicherungsdatei speichern',
    codeAdvice:
      'Bewahren Sie den Code getrennt von der Datei auf. Ohne ihn kann niemand diese Sicherung öffnen.',
    summary: 'Sicherung vom {{time}}',
  },
  class: {
    title: 'Klassendatei',
    heading: 'Klasse an eine Lehrkraft übergeben',
    description:
      'Die verschlüsselte Datei enthält Namen, Noten, Fehlzeiten, Sitzpläne, Stundenplan und Stunden dieser Klasse mit all Ihren Notizen dazu. Die andere Lehrkraft öffnet sie unter Einstellungen, Sicherung und erhält eine eigene Kopie.',
    create: 'Klassendatei erstellen',
    save: 'Klassendatei speichern',
    codeAdvice: 'Geben Sie den Code persönlich oder am Telefon weiter, nie zusammen mit der Datei.',
    summary: 'Klassendatei vom {{time}}',
  },
  create: {
    includeFiles: 'Mit Materialdateien',
    includeFilesHint: 'Arbeitsblätter, PDFs und Bilder',
    progress: 'Wird verschlüsselt',
  },
  save: {
    title: 'Ihre Datei ist fertig',
    codeIntroduction: 'Dieser Code öffnet die Datei. Er wird nur jetzt angezeigt.',
    codeDocument:
      'Kladde: der Code für „{{fileName}}“\n\n{{code}}\n\nBewahren Sie diesen Code getrennt von der Datei auf.',
    codeStored: 'Ich habe den Code notiert',
    failed:
      'Die Datei wurde nicht gespeichert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
    unsaved: {
      title: 'Ohne Speichern schließen?',
      message: 'Die Datei ist noch nicht gespeichert.',
    },
    codeReminder: {
      title: 'Haben Sie den Code notiert?',
      message:
        'Er wird nicht noch einmal angezeigt, und ohne ihn lässt sich die Datei nicht öffnen.',
    },
  },
  restore: {
    heading: 'Aus Datei wiederherstellen',
    description:
      'Öffnen Sie eine Sicherung oder die Klassendatei einer anderen Lehrkraft. Sie sehen den Inhalt, bevor etwas hinzugefügt wird.',
    choose: 'Datei auswählen',
    code: 'Code dieser Datei',
    codeHint: 'Er wurde beim Erstellen der Datei angezeigt. Es ist nicht Ihr Notfallcode.',
    open: 'Datei öffnen',
    checking: 'Datei wird geprüft',
    tables: {
      classes_one: 'Klasse',
      classes_other: 'Klassen',
      students_one: 'Schüler/in',
      students_other: 'Schüler/innen',
      materials_one: 'Material',
      materials_other: 'Materialien',
    },
    consequence:
      'Einträge, die in Ihrem Konto fehlen, kommen hinzu, außer endgültig gelöschten. Was Sie hier geändert oder gelöscht haben, bleibt so.',
    submit: 'Wiederherstellen',
    progress: 'Wird wiederhergestellt',
    done: 'Wiederherstellung abgeschlossen',
    result: { added: 'Neue Einträge', updated: 'Aktualisiert', kept: 'Unverändert' },
    erased_one: '1 Eintrag wurde ausgelassen',
    erased_other: '{{count}} Einträge wurden ausgelassen',
    erasedReason: 'Was Sie endgültig gelöscht haben, bleibt gelöscht, mit allem, was dazugehörte.',
  },
  errors: {
    notBackup:
      'Das ist keine Sicherung oder Klassendatei von Kladde. Wählen Sie eine Datei mit der Endung .kladde.',
    newerFormat: 'Diese Datei stammt aus einer neueren Version. Aktualisieren Sie Kladde.',
    mistypedCode: 'Dieser Code enthält einen Tippfehler. Er hat 28 Buchstaben und Ziffern.',
    wrongCode: 'Dieser Code öffnet diese Datei nicht. Jede Datei hat ihren eigenen Code.',
    damaged:
      'Diese Datei ist beschädigt oder unvollständig. Nichts wurde geändert. Versuchen Sie eine andere Kopie.',
    tooLarge: 'Diese Datei ist größer als {{limit}} und kann keine Sicherung von Kladde sein.',
    tooManyFiles:
      'Eine Datei fasst bis zu {{limit}}. Schalten Sie „Mit Materialdateien“ aus oder löschen Sie große Materialien.',
    downloading:
      'Dieses Gerät lädt Ihre Einträge noch. Versuchen Sie es nach der Synchronisierung erneut.',
    unavailableMaterial:
      '„{{title}}“ ist nicht auf diesem Gerät und ließ sich nicht laden. Gehen Sie online, synchronisieren Sie das Gerät, von dem es stammt, oder schalten Sie „Mit Materialdateien“ aus.',
  },
  failures: {
    create:
      'Die Datei wurde nicht erstellt. Versuchen Sie es erneut oder schalten Sie „Mit Materialdateien“ aus.',
    read: 'Die Datei ließ sich nicht lesen. Nichts wurde geändert.',
    restore:
      'Die Wiederherstellung wurde unterbrochen. Prüfen Sie den freien Speicher und starten Sie sie erneut: Nichts wird verdoppelt.',
  },
};
