import type { LocalDate, SchoolClass } from '../records';
import type { RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import type { LessonBlock } from './blocks';
import { buildLessonUpdate, EMPTY_PLAN, getPlan, hasPlan, type LessonPatch } from './lessonRecords';
import type { ScheduledLesson } from './lessons';

export interface PlanMove {
  source: ScheduledLesson;
  target: ScheduledLesson;
}

function getRecordKey({ record, date, period }: ScheduledLesson): string {
  return record?.id ?? `${date}/${period}`;
}

/**
 * Writes `getPatch(move)` to each target and `vacatedPatch` to each source that is no target.
 * Each record gets at most one change.
 */
export function buildMoveChanges(
  moves: readonly PlanMove[],
  getPatch: (move: PlanMove) => LessonPatch,
  vacatedPatch: LessonPatch,
  context: EditContext,
): RecordChange[] {
  const targetKeys = new Set(moves.map(({ target }) => getRecordKey(target)));
  return moves.flatMap((move) => [
    ...(targetKeys.has(getRecordKey(move.source))
      ? []
      : buildLessonUpdate(move.source, vacatedPatch, context)),
    ...buildLessonUpdate(move.target, getPatch(move), context),
  ]);
}

/**
 * Lists the moves that take the plan of `block`, and each plan in `laterBlocks`, one lesson on.
 * Past, held and cancelled lessons are skipped. Plans after the year's last free lesson stay, so
 * that none drops off the end. Empty if `block` has no plan or no later lesson is free.
 */
export function listPostponeMoves(
  block: LessonBlock,
  laterBlocks: readonly LessonBlock[],
  today: LocalDate,
): PlanMove[] {
  if (!hasPlan(block.primary.record)) return [];
  const targets = laterBlocks
    .filter(({ status, date }) => status === 'planned' && date >= today)
    .map(({ primary }) => primary);
  const lastFreeIndex = targets.map(({ record }) => hasPlan(record)).lastIndexOf(false);
  return targets
    .slice(0, lastFreeIndex + 1)
    .map((target, index) => ({ source: targets[index - 1] ?? block.primary, target }))
    .filter(({ source }) => hasPlan(source.record));
}

export function buildPostponeChanges(
  moves: readonly PlanMove[],
  context: EditContext,
): RecordChange[] {
  return buildMoveChanges(
    moves,
    ({ source }) => ({ ...getPlan(source.record), movedFrom: null }),
    { ...EMPTY_PLAN, movedFrom: null },
    context,
  );
}

/** Replaces the plan of `target` by that of `source`. */
export function buildPlanCopy(
  source: LessonBlock,
  target: LessonBlock,
  context: EditContext,
): RecordChange[] {
  const patch = { ...getPlan(source.primary.record), movedFrom: null };
  return buildLessonUpdate(target.primary, patch, context);
}

/** Copies the plans of `sourceBlocks`, in order, to those `targetBlocks` that are still unplanned. */
export function buildPlanCarryOver(
  sourceBlocks: readonly LessonBlock[],
  targetBlocks: readonly LessonBlock[],
  context: EditContext,
): RecordChange[] {
  const sources = sourceBlocks.filter(({ primary }) => hasPlan(primary.record));
  return targetBlocks
    .filter(({ status, primary }) => status === 'planned' && !hasPlan(primary.record))
    .flatMap((target, index) => {
      const source = sources[index];
      return source ? buildPlanCopy(source, target, context) : [];
    });
}

/** Prefers a candidate with the subject and the grade level ("7" of "7b") of `schoolClass`. */
export function findParallelClass(
  schoolClass: SchoolClass,
  candidates: readonly SchoolClass[],
): SchoolClass | undefined {
  const sameSubject = candidates.filter(({ subject }) => subject === schoolClass.subject);
  const level = parseInt(schoolClass.name, 10);
  return (
    sameSubject.find(({ name }) => parseInt(name, 10) === level) ?? sameSubject[0] ?? candidates[0]
  );
}

/** Cancels one period of a double period. If it holds the plan, the plan goes to another period. */
export function buildPeriodCancellation(
  block: LessonBlock,
  lesson: ScheduledLesson,
  context: EditContext,
): RecordChange[] {
  const { primary } = block;
  const target = block.lessons.find((other) => other !== lesson && !hasPlan(other.record));
  if (lesson.period !== primary.period || !target) {
    return buildLessonUpdate(lesson, { status: 'cancelled' }, context);
  }
  return [
    ...buildLessonUpdate(primary, { ...EMPTY_PLAN, status: 'cancelled' }, context),
    ...buildLessonUpdate(target, getPlan(primary.record), context),
  ];
}
