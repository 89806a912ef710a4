import type { StudentName } from '../students';
import { detectColumns, type ColumnMapping } from './columns';
import { isLabel } from './headings';
import { splitFullName, stripListMarker } from './names';
import { countColumns, getCell, isBlankRow, type Sheet } from './sheet';

export type ExclusionReason =
  'noName' | 'incompleteName' | 'notStudent' | 'repeatedHeader' | 'deselected';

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

export function detectClassList(sheet: Sheet): ClassList {
  const mapping = detectColumns(sheet.rows);
  const headingCount = sheet.rows[mapping.headerRowIndex]?.length ?? 0;
  if (sheet.delimiter !== ',' || headingCount > 1 || countColumns(sheet.rows) > 2) {
    return { sheet, mapping };
  }
  // In a plain list of names, the comma of "Weiß, Anna" is part of the name.
  const rows = sheet.rows.map((row) => [row.filter(Boolean).join(', ')]);
  return { sheet: { ...sheet, rows }, mapping: detectColumns(rows) };
}

/** The first sheet with a recognised header, so that a cover sheet is passed over. */
export function findClassListSheet(sheets: readonly [Sheet, ...Sheet[]]): Sheet {
  return sheets.find(({ rows }) => detectColumns(rows).headerRowIndex !== -1) ?? sheets[0];
}

function readName(row: readonly string[], mapping: ColumnMapping): StudentName {
  const readCell = (columnIndex: number | null): string =>
    stripListMarker(getCell(row, columnIndex));
  if (mapping.firstName === null && mapping.lastName === null) {
    return splitFullName(readCell(mapping.fullName), mapping.isLastNameFirst);
  }
  return {
    firstName: readCell(mapping.firstName),
    lastName: `${readCell(mapping.namePrefix)} ${readCell(mapping.lastName)}`.trim(),
  };
}

function findExclusionReason(
  row: readonly string[],
  { sheet, mapping }: ClassList,
): ExclusionReason | null {
  const partColumns = [mapping.firstName, mapping.lastName].filter((index) => index !== null);
  const nameColumns = partColumns.length > 0 ? partColumns : [mapping.fullName];
  const nameCells = nameColumns
    .map((index) => stripListMarker(getCell(row, index)))
    .filter((cell) => /\p{L}/u.test(cell));
  const headerRow = sheet.rows[mapping.headerRowIndex];
  const role = getCell(row, mapping.role);

  if (nameCells.every(isLabel)) return 'noName';
  if (nameCells.length < nameColumns.length) return 'incompleteName';
  if (
    headerRow &&
    nameColumns.every((index) => getCell(row, index) === getCell(headerRow, index))
  ) {
    return 'repeatedHeader';
  }
  if (role !== '' && !STUDENT_ROLE_PATTERN.test(role)) return 'notStudent';
  return null;
}

/** One entry for each row below the header that is not blank. */
export function listEntries(classList: ClassList): ClassListEntry[] {
  const { sheet, mapping } = classList;
  return sheet.rows.flatMap((row, rowIndex) => {
    if (rowIndex <= mapping.headerRowIndex || isBlankRow(row)) return [];
    return {
      ...readName(row, mapping),
      rowIndex,
      className: getCell(row, mapping.className),
      isDeactivated:
        DEACTIVATED_PATTERN.test(getCell(row, mapping.status)) ||
        getCell(row, mapping.isEnabled).toLowerCase() === 'false',
      exclusionReason: findExclusionReason(row, classList),
    };
  });
}
