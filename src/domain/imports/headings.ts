/** Reduces a heading to lower-case ASCII letters: "Schüler/-in" becomes "schuelerin". */
export function normalizeHeading(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\u0308/g, 'e')
    .replace(/[^a-z]/g, '');
}

export const LAST_NAME_FIRST_HEADINGS = [
  'namevorname',
  'nachnamevorname',
  'lastnamefirstname',
  'lastfirst',
];

/** The normalised headings of each column, best match first. */
const HEADINGS = {
  firstName: [
    'rufname',
    'vorname',
    'vornamen',
    'firstname',
    'firstnames',
    'forename',
    'givenname',
    'givennames',
    'first',
    'vorn',
    'vornamefirstname',
  ],
  lastName: [
    'nachname',
    'familienname',
    'lastname',
    'surname',
    'familyname',
    'longname',
    'langname',
    'zuname',
    'last',
    'nachn',
    'nachnamelastname',
  ],
  fullName: [
    ...LAST_NAME_FIRST_HEADINGS,
    'fullname',
    'vollstaendigername',
    'vornamenachname',
    'vorundnachname',
    'name',
    'namen',
    'names',
    'schueler',
    'schuelerin',
    'schuelerinnen',
    'student',
    'students',
    'pupil',
    'pupils',
  ],
  namePrefix: ['namenszusatz', 'namensbestandteilvorangestellt'],
  className: [
    'klasse',
    'klassename',
    'klassenname',
    'klasseinformation',
    'aktuelleklasse',
    'class',
    'classname',
    'lerngruppe',
    'kurs',
  ],
  role: ['role', 'roles', 'rolle', 'rollen'],
  status: ['status'],
  isEnabled: ['enableduser'],
};

export type ColumnRole = keyof typeof HEADINGS;

/** "Student first name" and "Vorname des Schülers" name the same column as "Vorname". */
const QUALIFIER_PATTERN =
  /^(schuelerin|schueler|student|pupil|legal)(?=.*name)|\B(des|der)?(schueler(s|in)?|kind(es)?|required)$/g;

export function findColumn(headerRow: readonly string[], role: ColumnRole): number | null {
  const headings = headerRow.map((cell) =>
    /\d/.test(cell) ? '' : normalizeHeading(cell).replace(QUALIFIER_PATTERN, ''),
  );
  const match = HEADINGS[role].find((heading) => headings.includes(heading));
  return match === undefined ? null : headings.indexOf(match);
}

/** First words of the titles, totals and remarks that stand among the names of a list. */
const LABEL_WORDS = new Set(
  `klasse klassenliste kurs kursliste schuelerliste notenliste schuljahr stand seite summe gesamt
  insgesamt anzahl durchschnitt schnitt mittelwert datum punkte gewicht gewichtung erstellt export
  faktor klassenschnitt klassendurchschnitt notendurchschnitt
  class roster page total sum count average mean date points weight exported generated sep`.split(
    /\s+/,
  ),
);

export function isLabel(text: string): boolean {
  const [firstWord = ''] = text.split(/[\s=]/);
  // Before a comma the word is a last name: "Page, Elliot".
  const hasLabelWord = !firstWord.endsWith(',') && LABEL_WORDS.has(normalizeHeading(firstWord));
  return hasLabelWord || /^#|:|^[ø⌀]$|^max\. |^\d+ (schüler(\S+)?|students|pupils)$/i.test(text);
}
