import type { FieldsOf, SeatingPlan } from '../records';
import { buildInsert, buildUpdate, type RecordChange } from '../records/changes';
import { MAX_GRID_SIZE } from '../records/seatingPlan';

export type LayoutFields = Pick<FieldsOf<'seatingPlans'>, 'name' | 'rows' | 'cols' | 'aisles'>;

interface NewPlan {
  id: string;
  classId: string;
  fields: LayoutFields;
  /** The plan to copy seats and removed desks from. */
  sourcePlan?: SeatingPlan;
}

const DEFAULT_COLUMN_COUNT = 6;
const MIN_DEFAULT_ROW_COUNT = 3;

function getActivationKey({ active, activatedAt, id }: SeatingPlan): string {
  return `${Number(active)}/${activatedAt ?? ''}/${id}`;
}

/** The plan activated last. If that was deleted, the one that was active before it takes over. */
export function getActivePlan(plans: readonly SeatingPlan[]): SeatingPlan | undefined {
  return [...plans].sort((left, right) =>
    getActivationKey(left) > getActivationKey(right) ? -1 : 1,
  )[0];
}

/** Rows of three pairs of desks, enough for `studentCount`. */
export function createDefaultGrid(studentCount: number): Omit<LayoutFields, 'name'> {
  const rowCount = Math.max(MIN_DEFAULT_ROW_COUNT, Math.ceil(studentCount / DEFAULT_COLUMN_COUNT));
  return { rows: Math.min(rowCount, MAX_GRID_SIZE), cols: DEFAULT_COLUMN_COUNT, aisles: [1, 3] };
}

export function buildPlanActivation(
  plans: readonly SeatingPlan[],
  plan: SeatingPlan,
  now: string,
): RecordChange[] {
  const otherActivePlans = plans.filter(({ id, active }) => active && id !== plan.id);
  return [
    buildUpdate('seatingPlans', plan, { active: true, activatedAt: now }),
    ...otherActivePlans.map((other) => buildUpdate('seatingPlans', other, { active: false })),
  ];
}

/** The first plan of a class becomes its active plan. A later one never changes the active plan. */
export function buildNewPlan(
  plans: readonly SeatingPlan[],
  { id, classId, fields, sourcePlan }: NewPlan,
  now: string,
): RecordChange[] {
  const activePlan = getActivePlan(plans);
  const insert = buildInsert('seatingPlans', id, {
    ...fields,
    classId,
    seats: sourcePlan?.seats ?? [],
    removedDesks: sourcePlan?.removedDesks ?? null,
    active: !activePlan,
    activatedAt: activePlan ? null : now,
  });
  // A plan that only took over from a deleted one could otherwise lose the tie against the new plan.
  return activePlan && !activePlan.active
    ? [insert, ...buildPlanActivation(plans, activePlan, now)]
    : [insert];
}
