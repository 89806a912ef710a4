import ICAL from 'ical.js';

import { toLocalDate } from '../dates';
import { localDateSchema } from '../records/fields';
import type { Holiday } from '../records/schedule';
import type { SchoolCalendar } from './schoolYear';
import { isHolidayInYear, mergeHolidays } from './schoolYearEdit';

export type HolidayFileError = 'notCalendar' | 'damaged' | 'noHolidaysInYear';

export interface HolidayFile {
  holidays: Holiday[];
  /** Events that are cancelled, shorter than a day, or outside the school year. */
  skippedCount: number;
}

type HolidayFileResult = HolidayFile | { error: HolidayFileError };

/** Some calendars write a whole day as 00:00 to 23:59, which a clock change shortens further. */
const MIN_HOLIDAY_SECONDS = 22 * 60 * 60;
/** Bounds the expansion of a recurrence rule that started long ago or repeats very often. */
const MAX_OCCURRENCE_COUNT = 2000;

// Accepts a date written without "VALUE=DATE", which published holiday files often omit.
ICAL.design.strict = false;

/** Reads the whole-day events of an iCalendar file that touch `year`. Load this module on demand. */
export async function readHolidayFile(
  bytes: Uint8Array,
  year: SchoolCalendar,
): Promise<HolidayFileResult> {
  // Metro loads a module eagerly if two lazy chunks import it statically.
  const { decodeText } = await import('../imports/decodeText');
  // ical.js fails on CR line ends and on trailing spaces. Spaces before a fold are content.
  const text = decodeText(bytes)
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(/[ \t]{1,80}\n(?![ \t])/g, '\n');
  if (!/^BEGIN:VCALENDAR/i.test(text)) return { error: 'notCalendar' };
  try {
    const holidaysByEvent = parseEvents(text).map((event) =>
      listOccurrences(event, year).filter((holiday) => isHolidayInYear(holiday, year)),
    );
    const holidays = mergeHolidays(holidaysByEvent.flat());
    const skippedCount = holidaysByEvent.filter(({ length }) => length === 0).length;
    return holidays.length > 0 ? { holidays, skippedCount } : { error: 'noHolidaysInYear' };
  } catch {
    return { error: 'damaged' };
  }
}

function parseEvents(text: string): ICAL.Event[] {
  const parsed: unknown[] = ICAL.parse(text);
  // A file with one calendar parses to a component; one with several, to a list of components.
  const calendars = (Array.isArray(parsed[0]) ? parsed : [parsed]) as unknown[][];
  return calendars.flatMap((calendar) => {
    const components = new ICAL.Component(calendar).getAllSubcomponents('vevent');
    const getUid = (component: ICAL.Component): unknown => component.getFirstPropertyValue('uid');
    const allExceptions = components.filter((component) => component.hasProperty('recurrence-id'));
    return components
      .filter((component) => !component.hasProperty('recurrence-id'))
      .map((component) => {
        const exceptions = allExceptions.filter(
          (exception) => getUid(exception) === getUid(component),
        );
        return new ICAL.Event(component, { exceptions });
      });
  });
}

/** ical.js turns 31 February into 3 March, and loops forever on a daily rule that matches no date. */
function assertReadable({ component, duration }: ICAL.Event): void {
  for (const name of ['dtstart', 'dtend']) {
    const value: string | undefined = component.getFirstProperty(name)?.toJSON().at(-1);
    if (value) localDateSchema.parse(value.split('T')[0]);
  }
  if (duration.toSeconds() < 0) throw new RangeError('DTEND is before DTSTART');
  for (const property of component.getAllProperties('rrule')) {
    const { freq, parts } = property.getFirstValue() as ICAL.Recur;
    const isPlainDaily = freq === 'DAILY' && Object.keys(parts).length === 0;
    if (!isPlainDaily && !['WEEKLY', 'MONTHLY', 'YEARLY'].includes(freq)) {
      throw new RangeError(`Unsupported recurrence: ${property.toICALString()}`);
    }
  }
}

function listOccurrences(event: ICAL.Event, year: SchoolCalendar): Holiday[] {
  assertReadable(event);
  if (event.duration.toSeconds() < MIN_HOLIDAY_SECONDS && !event.startDate.isDate) return [];
  const holidays: Holiday[] = [];
  const iterator = event.iterator();
  for (let count = 0; count < MAX_OCCURRENCE_COUNT; count += 1) {
    const start = iterator.next();
    if (!start || toLocalDate(start.toJSDate()) > year.endDate) break;
    const { item, startDate, endDate } = event.getOccurrenceDetails(start);
    const status = String(item.component.getFirstPropertyValue('status'));
    if (status.toUpperCase() === 'CANCELLED') continue;

    const from = toLocalDate(startDate.toJSDate());
    // The end of an event is exclusive.
    const to = toLocalDate(new Date(endDate.toJSDate().getTime() - 1));
    holidays.push({ name: item.summary?.trim() ?? '', from, to: to < from ? from : to });
  }
  return holidays;
}
