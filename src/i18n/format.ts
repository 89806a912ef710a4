import { parseLocalDate } from '../domain/dates';
import { memoize } from '../domain/memoize';
import type { DateRange } from '../domain/records';

const DATE_STYLES = {
  /** 08/01/2027 */
  short: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** 8 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Friday, 8 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 8 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Fri 8 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** Fri */
  weekdayShort: { weekday: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** 09:45 */
  time: { hour: '2-digit', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Format {
  locale: string;
  /** `isoDate` is a local calendar date or an ISO timestamp. */
  formatDate: (isoDate: string, style?: DateStyle) => string;
  formatDateTime: (isoTimestamp: string) => string;
  /** Shows exactly `fractionDigits` decimals, or up to two if it is omitted. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatFileSize: (byteCount: number) => string;
}

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function createFormat(language: string): Format {
  const locale = language === 'de' ? 'de-DE' : 'en-GB';
  // Constructing an Intl formatter is far slower than using one.
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
  );
  const getNumberFormat = memoize(
    (fractionDigits: number | undefined) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 2,
      }),
  );
  const formatDate: Format['formatDate'] = (isoDate, style = 'medium') =>
    getDateFormat(style).format(
      isoDate.includes('T') ? new Date(isoDate) : parseLocalDate(isoDate),
    );
  const formatNumber: Format['formatNumber'] = (value, fractionDigits) =>
    getNumberFormat(fractionDigits).format(value);

  return {
    locale,
    formatDate,
    formatNumber,
    formatDateTime: (isoTimestamp) =>
      `${formatDate(isoTimestamp)}, ${formatDate(isoTimestamp, 'time')}`,
    formatFileSize: (byteCount) =>
      byteCount < MEGABYTE
        ? `${Math.ceil(byteCount / KILOBYTE)} KB`
        : `${formatNumber(Math.round((byteCount / MEGABYTE) * 10) / 10)} MB`,
  };
}

export const getFormat = memoize(createFormat);

/** Joins the non-empty `parts` into one line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1 Mar 2027 – 31 Mar 2027", or a single date if both ends are equal. */
export function formatDateRange(format: Format, range: DateRange, style?: DateStyle): string {
  const dates = range.from === range.to ? [range.from] : [range.from, range.to];
  return dates.map((date) => format.formatDate(date, style)).join(' – ');
}
