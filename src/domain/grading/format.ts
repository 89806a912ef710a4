import type { GradeScale } from '../records';

export const NO_VALUE = '—';

function isGerman(language: string): boolean {
  return language.startsWith('de');
}

function localizeSeparator(text: string, language: string): string {
  return isGerman(language) ? text.replace('.', ',') : text;
}

export function getDecimalSeparator(language: string): string {
  return localizeSeparator('.', language);
}

/** Formats a weight, a sum, points or a grade as a plain number without trailing zeros. */
export function formatDecimal(value: number, language: string): string {
  return localizeSeparator(value.toFixed(9).replace(/\.?0+$/, ''), language);
}

/** Formats an average that is already rounded to 2 decimals, or null as a dash. */
export function formatAverage(average: number | null, language: string): string {
  return average === null ? NO_VALUE : localizeSeparator(average.toFixed(2), language);
}

/**
 * Formats a grade as a teacher writes it: 1.75 on the 1-6 scale is "2+" in German.
 * A spreadsheet needs `formatDecimal` instead, since it reads "2-3" as a date.
 */
export function formatGrade(value: number, scale: GradeScale, language: string): string {
  if (scale === '1-6' && isGerman(language)) {
    const wholeGrade = Math.floor(value);
    if (value === wholeGrade + 0.25) return `${wholeGrade}-`;
    if (value === wholeGrade + 0.5) return `${wholeGrade}-${wholeGrade + 1}`;
    if (value === wholeGrade + 0.75) return `${wholeGrade + 1}+`;
  }
  return formatDecimal(value, language);
}
