/**
 * The forms of a section title, most reliable first. Each captures the class name, and is matched
 * against the filled cells of a row, joined by tabs.
 */
const TITLE_PATTERNS = [
  // "Klasse 7a (Frau Meier)", "Klassenliste: 7 a"
  /^[^\t]*\b(?:klasse(?:nliste)?|class(?: list)?|kurs(?:liste)?|lerngruppe):?\s(\d+ [a-z](?!\p{L})|\p{L}*\d(?:[./-]?\w)*)/iu,
  // "7a", "Mathe 7a"
  /^\W*(?:\p{L}+ )?(\d{1,2}[a-z])(?: \p{L}+)?\W*$/iu,
  // "Kurs Bio LK"
  /^(?:klasse|kurs|lerngruppe):? ([\p{L}\d -]+)$/iu,
];

/** Of equally reliable titles the last one applies. An earlier one may end the previous section. */
function findClassName(rows: readonly string[][]): string | undefined {
  const texts = rows.map((row) => row.filter(Boolean).join('\t')).reverse();
  const names = TITLE_PATTERNS.flatMap((pattern) => texts.map((text) => pattern.exec(text)?.[1]));
  return names.find(Boolean)?.replace(/^(\d+) /, '$1');
}

/**
 * The class that a section title gives each of `rows`, by row index. It is empty unless titles
 * divide the students, whose `studentRowIndexes` must be ascending.
 */
export function listSectionClassNames(
  rows: readonly string[][],
  studentRowIndexes: readonly number[],
): string[] {
  const classNames: string[] = [];
  let className = '';
  for (const rowIndex of studentRowIndexes) {
    className = findClassName(rows.slice(classNames.length, rowIndex)) ?? className;
    while (classNames.length <= rowIndex) classNames.push(className);
  }
  if (new Set(classNames).size < 2) return [];
  return rows.map((_, rowIndex) => classNames[rowIndex] ?? className);
}
