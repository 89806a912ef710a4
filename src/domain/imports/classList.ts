import type { StudentName } from '../students';
import type { ColumnMapping } from './columnMapping';
import { detectColumns } from './detectColumns';
import { isLabel } from './headings';
import { normalizeLayout } from './layouts';
import { cleanName, isMisdecoded, splitFullName } from './names';
import { listSectionClassNames } from './sections';
import { getCell, isTrueForMajority, isBlankRow, type Sheet } from './sheet';

export type ExclusionReason =
  'noName' | 'incompleteName' | 'misdecoded' | 'notStudent' | 'repeatedHeader' | 'deselected';

export interface ClassList {
  sheet: Sheet;
  mapping: ColumnMapping;
}

/** One row of a class list. It carries no cell besides the name and the class. */
export interface ClassListEntry extends StudentName {
  rowIndex: number;
  className: string;
  isDeactivated: boolean;
  /** Why the row is left out; null if it is taken. */
  exclusionReason: ExclusionReason | null;
}

const STUDENT_ROLE_PATTERN = /student|sch(ü|ue)ler|teilnehm|pupil|learner|lernend/i;
const DEACTIVATED_PATTERN =
  /^(deaktiviert|inaktiv|gesperrt|deactivated|disabled|inactive|suspended|tobedeleted)$/i;

export function detectClassList(sourceSheet: Sheet): ClassList {
  const sheet = normalizeLayout(sourceSheet);
  return { sheet, mapping: detectColumns(sheet.rows) };
}

/** The first sheet with a recognised header, so that a cover sheet is passed over. */
export function findClassListSheet(sheets: readonly [Sheet, ...Sheet[]]): Sheet {
  return sheets.find(({ rows }) => detectColumns(rows).headerRowIndex !== -1) ?? sheets[0];
}

function readName(row: readonly string[], mapping: ColumnMapping): StudentName {
  const readCell = (columnIndex: number | null): string => cleanName(getCell(row, columnIndex));
  if (mapping.firstName === null && mapping.lastName === null) {
    return splitFullName(readCell(mapping.fullName), mapping.isLastNameFirst);
  }
  return {
    firstName: readCell(mapping.firstName),
    lastName: `${readCell(mapping.namePrefix)} ${readCell(mapping.lastName)}`.trim(),
  };
}

function listNameCells(row: readonly string[], mapping: ColumnMapping): string[] {
  const partColumns = [mapping.firstName, mapping.lastName].filter((index) => index !== null);
  const nameColumns = partColumns.length > 0 ? partColumns : [mapping.fullName];
  return nameColumns.map((index) => getCell(row, index));
}

function hasDigitInName(row: readonly string[], mapping: ColumnMapping): boolean {
  return listNameCells(row, mapping).some((cell) => /\d/.test(cleanName(cell)));
}

function findExclusionReason(
  row: readonly string[],
  { sheet, mapping }: ClassList,
  allowsDigits: boolean,
): ExclusionReason | null {
  const cells = listNameCells(row, mapping);
  const filledCells = cells.filter((cell) => /\p{L}/u.test(cleanName(cell)));
  const headings = listNameCells(sheet.rows[mapping.headerRowIndex] ?? [], mapping);
  const role = getCell(row, mapping.role);

  if (filledCells.every(isLabel) || cells.some((cell) => cell.endsWith(':'))) return 'noName';
  if (filledCells.length < cells.length) return 'incompleteName';
  if (cells.join().toLowerCase() === headings.join().toLowerCase()) return 'repeatedHeader';
  if (role !== '' && !STUDENT_ROLE_PATTERN.test(role)) return 'notStudent';
  if (cells.some(isMisdecoded)) return 'misdecoded';
  return !allowsDigits && hasDigitInName(row, mapping) ? 'noName' : null;
}

/** One entry for each row below the header that is not blank. */
export function listEntries(classList: ClassList): ClassListEntry[] {
  const { sheet, mapping } = classList;
  const bodyRows = [...sheet.rows.entries()].filter(
    ([rowIndex, row]) => rowIndex > mapping.headerRowIndex && !isBlankRow(row),
  );
  // Among names, "Mathe 7b" is a title. A list of pseudonyms has digits in most rows.
  const allowsDigits = isTrueForMajority(bodyRows, ([, row]) => hasDigitInName(row, mapping));
  const entries = bodyRows.map(([rowIndex, row]) => ({
    ...readName(row, mapping),
    rowIndex,
    className: getCell(row, mapping.className),
    isDeactivated:
      DEACTIVATED_PATTERN.test(getCell(row, mapping.status)) ||
      getCell(row, mapping.isEnabled).toLowerCase() === 'false',
    exclusionReason: findExclusionReason(row, classList, allowsDigits),
  }));
  const sectionClassNames = listSectionClassNames(
    sheet.rows,
    entries.filter(({ exclusionReason }) => !exclusionReason).map(({ rowIndex }) => rowIndex),
  );
  return entries.map((entry) => ({
    ...entry,
    className: entry.className || (sectionClassNames[entry.rowIndex] ?? ''),
  }));
}
