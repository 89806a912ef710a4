import { detectColumns } from './detectColumns';
import { findColumn } from './headings';
import { cleanName, isFullName, isNameLike, stripListMarker } from './names';
import { getCell, isTrueForMajority, isBlankRow, type Sheet } from './sheet';

/** Returns the rows of `sheet` with one student in each, or null if it lacks the layout. */
type RewriteRows = (sheet: Sheet) => string[][] | null;

function listBodyRows(rows: string[][], headerRowIndex: number): string[][] {
  return rows.slice(headerRowIndex + 1).filter((row) => !isBlankRow(row));
}

/** "Anna Weiß, Ben Otto, Jörg von Arx" in a single line. */
const splitSingleLine: RewriteRows = ({ rows }) => {
  const [row = [], ...otherRows] = listBodyRows(rows, detectColumns(rows).headerRowIndex);
  const names = row.filter(Boolean).map(cleanName);
  const isNameList =
    names.length > 2 && names.every((name) => isNameLike(name) && isFullName(name));
  return otherRows.length === 0 && isNameList ? names.map((name) => [name]) : null;
};

/** In a plain list of names, the comma of "Weiß, Anna" is part of the name. */
const joinPlainList: RewriteRows = ({ rows, delimiter }) => {
  const { headerRowIndex } = detectColumns(rows);
  if (delimiter !== ',' || (rows[headerRowIndex]?.length ?? 0) > 1) return null;
  const isDetail = (cell: string): boolean => /(^| )\d|^\S+@\S+$/.test(stripListMarker(cell));
  const hasColumns = isTrueForMajority(
    listBodyRows(rows, headerRowIndex),
    (row) => row.length > 2 || (row.length === 2 && row.some(isDetail)),
  );
  return hasColumns ? null : rows.map((row) => [row.filter(Boolean).join(', ')]);
};

/** An unquoted "Weiß, Anna" makes its row one cell wider than the header. */
const joinUnquotedNames: RewriteRows = ({ rows, delimiter }) => {
  const { headerRowIndex, fullName } = detectColumns(rows);
  const headerRow = rows[headerRowIndex];
  if (delimiter !== ',' || !headerRow || fullName === null) return null;
  return rows.map((row) => {
    const parts = row.slice(fullName, fullName + 2);
    return row.length > headerRow.length && parts.every(isNameLike)
      ? [...row.slice(0, fullName), parts.join(', '), ...row.slice(fullName + 2)]
      : row;
  });
};

/** A printed list in two halves side by side, each under the same headings. */
const stackHalves: RewriteRows = ({ rows }) => {
  const { headerRowIndex } = detectColumns(rows);
  const headerRow = rows[headerRowIndex] ?? [];
  const firstHeading = headerRow.find(Boolean) ?? '';
  const splitIndex = headerRow.lastIndexOf(firstHeading);
  const offset = splitIndex - headerRow.indexOf(firstHeading);
  const [leftHeadings, rightHeadings] = [
    headerRow.slice(0, splitIndex),
    headerRow.slice(splitIndex),
  ].map((cells) => cells.filter(Boolean).join());
  if (offset === 0 || leftHeadings !== rightHeadings) return null;
  return [
    ...rows.map((row) => row.slice(0, splitIndex)),
    ...rows.slice(headerRowIndex + 1).map((row) => row.slice(offset)),
  ];
};

/** "Rufname" is often filled only where it differs from "Vornamen". */
const fillPreferredNames: RewriteRows = ({ rows }) => {
  const { headerRowIndex, firstName } = detectColumns(rows);
  if (firstName === null) return null;
  const otherHeadings = rows[headerRowIndex]?.map((cell, index) =>
    index === firstName ? '' : cell,
  );
  const givenNames = findColumn(otherHeadings ?? [], 'firstName');
  if (givenNames === null) return null;
  return rows.map((row) =>
    Array.from({ length: Math.max(row.length, firstName + 1) }, (_, index) =>
      getCell(row, index === firstName && !row[index] ? givenNames : index),
    ),
  );
};

/** Rewrites the layouts in which a row is not one student, or a name is not in its own column. */
export function normalizeLayout(sourceSheet: Sheet): Sheet {
  return [
    splitSingleLine,
    joinPlainList,
    joinUnquotedNames,
    stackHalves,
    fillPreferredNames,
  ].reduce(
    (sheet, rewriteRows) => ({ ...sheet, rows: rewriteRows(sheet) ?? sheet.rows }),
    sourceSheet,
  );
}
