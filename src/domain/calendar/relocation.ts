import { addDaysToDate, getMonday } from '../dates';
import type { LocalDate } from '../records';
import type { RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import { listBlocks, type LessonBlock } from './blocks';
import { EMPTY_PLAN, getPlan, hasPlanOrNote, type LessonPatch } from './lessonRecords';
import type { LessonSources, ScheduledLesson } from './lessons';
import { buildMoveChanges, type PlanMove } from './planMoves';
import type { SchoolCalendar } from './schoolYear';

/**
 * Moves the lessons planned ahead onto a changed timetable. `sources.slots` and `year` are the state
 * after the change; only lessons after today and from `from` on move.
 *
 * Plans keep their order, and their week where it has enough lessons; the surplus pushes later plans
 * on. A moved plan remembers its original date, so removing one slot and then adding another gives
 * the result of doing both at once. If the rest of the year has fewer lessons than plans, nothing
 * moves and the plans stay listed on their dates.
 */
export function buildRelocationChanges(
  sources: LessonSources,
  year: SchoolCalendar,
  from: LocalDate | null,
  context: EditContext,
): RecordChange[] {
  const firstDate = from && from > context.today ? from : addDaysToDate(context.today, 1);
  if (!sources.lessons.some((record) => record.date >= firstDate)) return [];

  const blocks = listBlocks(sources, year, { from: firstDate, to: year.endDate }).filter(
    ({ status }) => status === 'planned',
  );
  const targets = blocks.filter(({ primary }) => primary.slot);
  const plans = blocks
    .flatMap(({ primary, secondaries }) => [primary, ...secondaries])
    .filter(({ slot, record }) => hasPlanOrNote(record) && (slot || record?.slotId));
  if (plans.length > targets.length) return [];

  const vacatedPatch = { ...EMPTY_PLAN, note: '', movedFrom: null };
  return buildMoveChanges(assignPlans(plans, targets), getMovePatch, vacatedPatch, context);
}

function getOriginalDate({ record, date }: ScheduledLesson): LocalDate {
  return record?.movedFrom ?? date;
}

function getMovePatch({ source, target }: PlanMove): LessonPatch {
  const originalDate = getOriginalDate(source);
  return {
    ...getPlan(source.record),
    note: source.record?.note ?? '',
    movedFrom: originalDate === target.date ? null : originalDate,
  };
}

/** Requires at least as many `targets` as `plans`. Both are in chronological order. */
function assignPlans(plans: ScheduledLesson[], targets: LessonBlock[]): PlanMove[] {
  let nextIndex = 0;
  return plans.flatMap((source, planIndex) => {
    const laterPlans = plans.slice(planIndex + 1);
    const preferredIndex = findPreferredIndex(source, laterPlans, targets);
    const lastPossibleIndex = targets.length - 1 - laterPlans.length;
    const index = Math.min(Math.max(preferredIndex, nextIndex), lastPossibleIndex);
    nextIndex = index + 1;
    const target = targets[index]?.primary;
    return target && target !== source ? { source, target } : [];
  });
}

/** The plan's own lesson, or else the nearest one that leaves room for the rest of its week. */
function findPreferredIndex(
  plan: ScheduledLesson,
  laterPlans: ScheduledLesson[],
  targets: LessonBlock[],
): number {
  const countTargetsBefore = (date: LocalDate): number =>
    targets.filter((target) => target.date < date).length;
  const originalDate = getOriginalDate(plan);
  const monday = getMonday(originalDate);
  const nextMonday = addDaysToDate(monday, 7);

  const keepsLesson = !!plan.slot && originalDate === plan.date;
  const nearestIndex = keepsLesson
    ? targets.findIndex(({ date, periods }) => date === plan.date && periods.includes(plan.period))
    : countTargetsBefore(originalDate);
  const laterPlansInWeek = laterPlans.filter((later) => getOriginalDate(later) < nextMonday);
  const lastIndexInWeek = countTargetsBefore(nextMonday) - 1 - laterPlansInWeek.length;
  return Math.max(Math.min(nearestIndex, lastIndexInWeek), countTargetsBefore(monday));
}
