import { compareText } from '../text';
import { EMPTY_MAPPING, hasNameColumn, swapNameOrder, type ColumnMapping } from './columnMapping';
import { findColumn, isLabel, LAST_NAME_FIRST_HEADINGS, normalizeHeading } from './headings';
import { cleanName, isFullName, isNameLike, startsWithParticle } from './names';
import { countColumns, getCell, isTrueForMajority, isBlankRow } from './sheet';

const SAMPLE_ROW_COUNT = 50;

/** The Untis student export, GPU010, has no header. */
const UNTIS_COLUMNS = { lastName: 1, firstName: 7, className: 9 };

function mapHeaderRow(row: readonly string[], headerRowIndex: number): ColumnMapping {
  const firstName = findColumn(row, 'firstName');
  const fullName = findColumn(row, 'fullName');
  // Beside a first-name column, "Name" means the last name.
  const lastName = findColumn(row, 'lastName') ?? (firstName === null ? null : fullName);
  return {
    headerRowIndex,
    isLastNameFirst: LAST_NAME_FIRST_HEADINGS.includes(normalizeHeading(getCell(row, fullName))),
    firstName: firstName ?? (lastName === null ? null : fullName),
    lastName,
    fullName: lastName === null ? fullName : null,
    namePrefix: findColumn(row, 'namePrefix'),
    className: findColumn(row, 'className'),
    role: findColumn(row, 'role'),
    status: findColumn(row, 'status'),
    isEnabled: findColumn(row, 'isEnabled'),
  };
}

/** "Schüler" is also a last name. As a heading it would drop every row above it. */
function isAmongNames(
  rows: readonly string[][],
  { headerRowIndex, fullName }: ColumnMapping,
): boolean {
  const row = rows[headerRowIndex] ?? [];
  if (normalizeHeading(getCell(row, fullName)) !== 'schueler') return false;
  const getShape = (cells: readonly string[] = []): string => cells.map(isNameLike).join();
  const previousRow = rows[headerRowIndex - 1] ?? [];
  return row.length > 1 && getShape(row) === getShape(previousRow) && !previousRow.some(isLabel);
}

function findHeader(rows: readonly string[][]): ColumnMapping | undefined {
  const mappings = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(mapHeaderRow)
    .filter((mapping) => hasNameColumn(mapping) && !isAmongNames(rows, mapping));
  const countCells = ({ headerRowIndex }: ColumnMapping): number =>
    rows[headerRowIndex]?.filter(Boolean).length ?? 0;
  // A title such as "Students" also reads as a heading, but has fewer cells than the header.
  return (
    mappings.find(({ firstName, lastName }) => firstName !== null && lastName !== null) ??
    mappings.sort((a, b) => countCells(b) - countCells(a))[0]
  );
}

/** Last names start with particles, and class lists are sorted by them. */
function scoreAsLastNames(cells: readonly string[]): number {
  const isSorted = cells.every((cell, index) => compareText(cells[index - 1] ?? '', cell) <= 0);
  return 2 * cells.filter(startsWithParticle).length + Number(isSorted && cells.length > 3);
}

/** Users mistake GPU001, the timetable, for GPU010. Its teacher codes would be read as names. */
function isUntisTimetable(rows: readonly string[][]): boolean {
  const teacherCodes = new Set(rows.map(([, , teacherCode]) => teacherCode));
  return (
    teacherCodes.size <= rows.length / 2 &&
    isTrueForMajority(rows, ([lesson, , , , , weekday, period]) =>
      /^\d+,[1-6],\d+$/.test([lesson, weekday, period].join()),
    )
  );
}

function inferFromCells(rows: readonly string[][]): ColumnMapping {
  const sampleRows = rows
    .filter((row) => !isBlankRow(row) && !isLabel(getCell(row, 0)))
    .slice(0, SAMPLE_ROW_COUNT);
  const columns = Array.from({ length: countColumns(sampleRows) }, (_, index) => ({
    index,
    cells: sampleRows.map((row) => cleanName(getCell(row, index))).filter(Boolean),
  }));
  const nameColumns = columns.filter(({ cells }) => isTrueForMajority(cells, isNameLike));
  const nameIndexes = nameColumns.map(({ index }) => index);

  const isUntisLayout =
    columns.length > UNTIS_COLUMNS.className &&
    nameIndexes.includes(UNTIS_COLUMNS.lastName) &&
    nameIndexes.includes(UNTIS_COLUMNS.firstName) &&
    isTrueForMajority(sampleRows, (row) => !isNameLike(getCell(row, UNTIS_COLUMNS.lastName + 1)));
  if (isUntisLayout) return { ...EMPTY_MAPPING, ...UNTIS_COLUMNS };
  if (!nameIndexes.includes(1) && isUntisTimetable(sampleRows)) return EMPTY_MAPPING;
  if (columns.length === 1) return { ...EMPTY_MAPPING, fullName: 0 };

  const classColumn = columns.find(({ cells }) =>
    isTrueForMajority(cells, (cell) => /^\d{1,2}[a-z]$/i.test(cell)),
  );
  const mapping = { ...EMPTY_MAPPING, className: classColumn?.index ?? null };
  const [left, right] = nameColumns;
  if (!left) return mapping;

  const holdsFullNames = isTrueForMajority(left.cells, isFullName);
  if (!right || (holdsFullNames && left.cells.length > 2))
    return { ...mapping, fullName: left.index };

  return scoreAsLastNames(right.cells) > scoreAsLastNames(left.cells) || holdsFullNames
    ? { ...mapping, firstName: left.index, lastName: right.index }
    : { ...mapping, lastName: left.index, firstName: right.index };
}

/** A heading "Name" may be merged across the columns of the last and the first name. */
function resolveMergedHeading(rows: readonly string[][], mapping: ColumnMapping): ColumnMapping {
  const { headerRowIndex, fullName } = mapping;
  if (fullName === null || rows[headerRowIndex]?.[fullName + 1]) return mapping;
  const sampleRows = rows
    .slice(headerRowIndex + 1, headerRowIndex + 1 + SAMPLE_ROW_COUNT)
    .filter((row) => !isBlankRow(row));
  const leftCells = sampleRows.map((row) => getCell(row, fullName));
  const rightCells = sampleRows.map((row) => getCell(row, fullName + 1));
  if (isTrueForMajority(leftCells, isFullName) || !isTrueForMajority(rightCells, isNameLike))
    return mapping;
  const merged = { ...mapping, fullName: null, lastName: fullName, firstName: fullName + 1 };
  return scoreAsLastNames(rightCells) > scoreAsLastNames(leftCells)
    ? swapNameOrder(merged)
    : merged;
}

/** Finds the columns of a class list by its header or, without one, by its cells. */
export function detectColumns(rows: readonly string[][]): ColumnMapping {
  const mapping = findHeader(rows);
  return mapping ? resolveMergedHeading(rows, mapping) : inferFromCells(rows);
}
