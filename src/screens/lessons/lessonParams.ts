import type { LessonBlock } from '../../domain/calendar';
import type { LocalDate } from '../../domain/records';
import { localDateSchema } from '../../domain/records/fields';
import type { LessonParamList, LessonTab } from '../../navigation/routes/lessonRoutes';

export function getLessonParams(
  { classId, date, lessons }: LessonBlock,
  tab?: LessonTab,
): LessonParamList['Lesson'] {
  return { classId, date, period: String(lessons[0].period), ...(tab && { tab }) };
}

/** Returns the date in a route param, or undefined if the URL holds none or a mistyped one. */
export function parseDateParam(param: string | undefined): LocalDate | undefined {
  const isPlausible = !!param && param >= '1900' && param < '3000';
  return isPlausible ? localDateSchema.safeParse(param).data : undefined;
}
