import type { Translation } from '../translation';

export const library: Translation<'library'> = {
  title: 'Bibliothek',
  addMaterial: 'Material hinzufügen',
  search: 'Materialien suchen',
  type: 'Art',
  types: { worksheet: 'Arbeitsblatt', image: 'Bild', pdf: 'PDF', link: 'Link', other: 'Sonstiges' },
  allTypes: 'Alle',
  tags: 'Schlagwörter',
  summary: {
    files_one: '{{count}} Datei ({{size}})',
    files_other: '{{count}} Dateien ({{size}})',
    links_one: '{{count}} Link',
    links_other: '{{count}} Links',
  },
  empty: {
    title: 'Noch keine Materialien',
    hint: 'Sammeln Sie hier Arbeitsblätter, Bilder und Links und hängen Sie sie an Ihre Stunden an.',
  },
  noMatches: {
    title: 'Keine passenden Materialien',
    hint: 'Versuchen Sie ein anderes Wort oder weniger Filter.',
    reset: 'Filter zurücksetzen',
  },
  status: {
    notDownloaded: 'Verfügbar, sobald online',
    awaitingUpload: 'Noch nicht hochgeladen',
    uploading: 'Wird hochgeladen: {{percent}} %',
    downloading: 'Wird geladen: {{percent}} %',
  },
  add: {
    files: 'Datei auswählen',
    filesHint: 'Arbeitsblätter, PDFs und mehr, bis 25 MB',
    camera: 'Foto aufnehmen',
    cameraHint: 'Tafelbild oder Buchseite',
    photos: 'Aus Fotos auswählen',
    photosHint: 'Verkleinert und ohne Standort',
    link: 'Link hinzufügen',
    linkHint: 'Eine Webseite oder ein Video',
    dropHint: 'Sie können Dateien auch in dieses Fenster ziehen.',
    drop: 'Dateien zum Hinzufügen ablegen',
    progress: 'Datei {{position}} von {{total}} wird hinzugefügt',
    photoTitle: 'Foto {{time}}',
  },
  denied: {
    title: 'Zugriff in den Einstellungen erlauben',
    message:
      'Kladde darf die Kamera nicht verwenden. Dateien und Links können Sie weiterhin hinzufügen.',
    openSettings: 'Einstellungen öffnen',
  },
  rejected: {
    title: '„{{name}}“ wurde nicht hinzugefügt',
    tooLarge: 'Die Datei ist größer als 25 MB.',
    empty: 'Die Datei ist leer.',
    unreadable: 'Die Datei ließ sich nicht lesen. Ordner können nicht hinzugefügt werden.',
    unreadableImage:
      'Dieses Gerät kann das Bild nicht lesen. Speichern Sie es als JPEG oder PNG und versuchen Sie es erneut.',
    notStored:
      'Die Datei ließ sich nicht speichern. Prüfen Sie, ob auf dem Gerät Speicher frei ist.',
    pickerFailed: 'Das ließ sich auf diesem Gerät nicht öffnen. Versuchen Sie einen anderen Weg.',
  },
  link: {
    url: 'Webadresse',
    invalidUrl: 'Geben Sie eine Webadresse ein, die mit http:// oder https:// beginnt',
    title: 'Titel (optional)',
    submit: 'Link speichern',
  },
  edit: {
    action: '{{title}} bearbeiten',
    heading: 'Material bearbeiten',
    title: 'Titel',
    titleRequired: 'Geben Sie einen Titel ein',
    newTag: 'Neues Schlagwort',
    addTag: 'Schlagwort hinzufügen',
  },
  delete: {
    action: 'Material löschen',
    title: '„{{title}}“ löschen?',
    message: 'Sie können es in den Einstellungen unter „Zuletzt gelöscht“ wiederherstellen.',
    inUse_one: 'Dieses Material wird in {{count}} Stunde verwendet und verschwindet dort.',
    inUse_other: 'Dieses Material wird in {{count}} Stunden verwendet und verschwindet dort.',
    done: 'Material gelöscht',
  },
  open: {
    share: 'Teilen oder speichern',
    unavailable:
      'Diese Datei ist noch nicht auf diesem Gerät. Gehen Sie online und versuchen Sie es erneut.',
    unauthenticated: 'Melden Sie sich erneut an, um diese Datei zu laden.',
    missing:
      'Diese Datei wurde noch nicht hochgeladen. Öffnen Sie Kladde auf dem Gerät, von dem sie stammt.',
    corrupt: 'Diese Datei ist beschädigt. Löschen Sie das Material und fügen Sie es erneut hinzu.',
    failed:
      'Dieses Material ließ sich nicht öffnen. Vielleicht fehlt auf dem Gerät eine passende App.',
  },
  lesson: {
    pickerTitle: 'Materialien auswählen',
    newMaterial: 'Neues Material',
    detach: '{{title}} aus der Stunde entfernen',
  },
};
