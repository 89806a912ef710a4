import type { Translation } from '../translation';

export const seating: Translation<'seating'> = {
  board: 'Tafel',
  empty: 'Noch kein Sitzplan',
  emptyHint:
    'Stellen Sie die Tische einmal auf und erfassen Sie Anwesenheit und mündliche Noten direkt im Plan.',
  create: 'Sitzplan anlegen',
  layouts: 'Sitzordnungen',
  activeLayout: '{{name}} (aktiv)',
  activate: 'Aktivieren',
  shuffle: 'Mischen',
  shuffled: 'Plätze gemischt',
  teacherView: 'Vom Pult aus',
  editDesks: 'Tische',
  desk: {
    row: 'Reihe',
    seat: 'Platz',
    empty: 'Freier Platz',
    removed: 'Kein Tisch',
  },
  hints: {
    idle: 'Namen ziehen oder Name und Platz antippen.',
    selected: 'Wählen Sie einen Platz für {{name}}.',
    editDesks: 'Ein Tipp entfernt einen Tisch oder stellt ihn wieder auf.',
  },
  tray: { title: 'Ohne Platz', unseat: 'Vom Platz nehmen' },
  quickCard: { open: 'Kurzübersicht zeigen', openProfile: 'Profil öffnen' },
  form: {
    new: 'Neue Sitzordnung',
    edit: 'Sitzordnung bearbeiten',
    create: 'Sitzordnung anlegen',
    name: 'Name',
    defaultName: 'Sitzordnung {{number}}',
    nameMissing: 'Geben Sie einen Namen ein',
    rows: 'Reihen',
    cols: 'Plätze je Reihe',
    sizeInvalid: 'Geben Sie eine Zahl von 1 bis 10 ein',
    aisles: 'Gang zwischen den Plätzen',
    copySeats: 'Plätze aus „{{name}}“ übernehmen',
    delete: 'Sitzordnung löschen',
    deleted: 'Sitzordnung gelöscht',
  },
};
