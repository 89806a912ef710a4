import type { Translation } from '../translation';

export const privacy: Translation<'schools'>['privacy'] = {
  title: 'Datenschutzhinweise',
  topics: {
    access: {
      title: 'Nur Sie können Ihre Einträge lesen',
      text: 'Namen, Noten, Fehlzeiten, Notizen und Materialien werden auf Ihrem Gerät verschlüsselt, bevor sie gespeichert oder gesendet werden. Ihre Schule, der Betreiber dieses Dienstes und Google können sie nicht lesen. Andere sehen sie nur in einem Export oder einer Klassendatei, die Sie weitergeben. Kladde enthält keine Werbung und kein Tracking.',
    },
    device: {
      title: 'Auf diesem Gerät',
      text: 'Ihre Einträge und Dateien sind verschlüsselt gespeichert und öffnen sich mit Ihrer PIN, per Fingerabdruck oder Gesicht oder mit Ihrem Notfallcode. Nach dem Abmelden bleiben sie verschlüsselt erhalten. PDF- und CSV-Exporte sind nicht verschlüsselt: Bewahren Sie sie sicher auf.',
    },
    server: {
      title: 'Auf dem Server',
      text: 'Firebase von Google speichert Ihre verschlüsselten Einträge, deren Verlauf, Ihre verschlüsselten Dateien und Ihren Schlüssel, gesichert mit Ihrem Notfallcode. Kladde ist für die Speicherung in der EU eingerichtet. Der Server sieht, wie viele Einträge jeder Art Sie haben, wie groß sie ungefähr sind und wann sie hochgeladen wurden.',
    },
    signIn: {
      title: 'Die Anmeldung nutzt Server in den USA',
      text: 'Firebase Authentication verarbeitet Ihre E-Mail-Adresse oder, bei Anmeldung über die Schule, Ihren Namen und Ihre Rolle, dazu eine Kontonummer, Ihre IP-Adresse, Ihren Browser- oder Gerätetyp und die Zeitpunkte der Anmeldung. Daten Ihrer Schülerinnen und Schüler gelangen nicht dorthin. Google entfernt diese Daten binnen 180 Tagen, nachdem Sie Ihr Konto löschen.',
    },
    school: {
      title: 'Was Ihre Schule sieht',
      text: 'Der Server speichert Name, E-Mail-Adresse, Rolle und Schule in lesbarer Form. Die Schulverwaltung sieht die eingeladene Adresse, Ihre Antwort und nach dem Beitritt Ihren Namen. Von Ihrer Arbeit sieht sie nichts.',
    },
    retention: {
      title: 'Wie lange Daten gespeichert werden',
      text: 'Einträge bleiben gespeichert, bis Sie sie endgültig löschen oder Ihr Konto löschen. Ein nur gelöschter Eintrag lässt sich wiederherstellen. Endgültig gelöschte Daten verschwinden binnen 30 Tagen aus den Sicherungen des Servers. Einladungen werden etwa vier Wochen nach dem Versand gelöscht.',
    },
    rights: {
      title: 'Ihre Rechte und die Ihrer Klassen',
      text: 'Sie können alle Ihre Daten als Sicherungsdatei speichern, alle Daten zu einer Person exportieren und jeden Eintrag berichtigen oder löschen. Bei Fragen oder Widerspruch wenden Sie sich an die Datenschutzbeauftragten Ihrer Schule. Sie können sich auch bei Ihrer Datenschutzaufsicht beschweren.',
    },
  },
};
