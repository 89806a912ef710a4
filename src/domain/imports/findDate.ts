import { addDaysToDate, getSchoolYearName, getStartYear } from '../dates';
import type { LocalDate } from '../records';
import { localDateSchema } from '../records/fields';

/** A date cell that has lost its format shows the number of days since `SERIAL_EPOCH`. */
const SERIAL_PATTERN = /^[45]\d{4}\b/;
const SERIAL_EPOCH = '1899-12-30';

const YEAR_FIRST_PATTERN = /\d{4}[-/]\d\d[-/]\d\d/;
const DOTTED_PATTERN = /\b(\d{1,2})\.(\d{1,2})\.(\d{4}|\d{2})?/;
/** The number in "KA 1 Okt 2026" is no day. */
const NAMED_MONTH_PATTERN = /(^\d{1,2}|\b\d{1,2}(?=[.-]))[. -]+(\p{L}+)[. -]+(\d{4})/u;
const MONTH_PATTERNS = `jan(uary?)? feb(ruary?)? mar(ch)?|märz?|mrz apr(il)? ma[iy] jun[ei]?
  jul[iy]? aug(ust)? sep(t|tember)? o[ck]t(ober)? nov(ember)? de[cz](ember)?`
  .split(/\s+/)
  .map((names) => new RegExp(`^(${names})$`, 'i'));

function buildDate(year: unknown, month: unknown, day: unknown): LocalDate | undefined {
  const parts = [year, month, day].map((part) => String(part).padStart(2, '0'));
  return localDateSchema.safeParse(parts.join('-')).data;
}

function findDottedDate(text: string, schoolYear: string): LocalDate | undefined {
  const [, day, month, year] = DOTTED_PATTERN.exec(text) ?? [];
  if (year) return buildDate(year.padStart(4, '20'), month, day);
  const startYear = getStartYear(schoolYear);
  return [startYear, startYear + 1]
    .map((impliedYear) => buildDate(impliedYear, month, day))
    .find((date) => date && getSchoolYearName(date) === schoolYear);
}

function findNamedMonthDate(text: string): LocalDate | undefined {
  const [, day, monthName = '', year] = NAMED_MONTH_PATTERN.exec(text) ?? [];
  return buildDate(year, MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1, day);
}

/**
 * Finds "2026-10-05", "2026/10/05", "5.10.2026", "5.10.26", "5.10.", "5 Oct 2026" or a leading
 * serial number in `text`. "5/10/26" is ambiguous.
 */
export function findDate(text: string, schoolYear: string): LocalDate | null {
  const serial = SERIAL_PATTERN.exec(text)?.[0];
  if (serial) return addDaysToDate(SERIAL_EPOCH, Number(serial));
  const [year, month, day] = YEAR_FIRST_PATTERN.exec(text)?.[0].split(/[-/]/) ?? [];
  return (
    buildDate(year, month, day) ??
    findDottedDate(text, schoolYear) ??
    findNamedMonthDate(text) ??
    null
  );
}
