import type { FieldsOf, SeatingPlan } from '../records';
import { buildInsert, buildUpdate, type RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';

function getActivationKey({ active, activatedAt, id }: SeatingPlan): string {
  return `${Number(active)}/${activatedAt ?? ''}/${id}`;
}

/** The plan activated last. If that was deleted, the one that was active before it takes over. */
export function getActivePlan(plans: readonly SeatingPlan[]): SeatingPlan | undefined {
  return [...plans].sort((left, right) =>
    getActivationKey(left) > getActivationKey(right) ? -1 : 1,
  )[0];
}

export function buildPlanActivation(
  plans: readonly SeatingPlan[],
  plan: SeatingPlan,
  context: EditContext,
): RecordChange[] {
  const otherActivePlans = plans.filter(({ id, active }) => active && id !== plan.id);
  return [
    buildUpdate('seatingPlans', plan, { active: true, activatedAt: context.now }),
    ...otherActivePlans.map((other) => buildUpdate('seatingPlans', other, { active: false })),
  ];
}

/** The first plan of a class becomes its active plan. */
export function buildNewPlan(
  plans: readonly SeatingPlan[],
  fields: Omit<FieldsOf<'seatingPlans'>, 'active' | 'activatedAt'>,
  context: EditContext,
): RecordChange {
  const active = plans.length === 0;
  return buildInsert('seatingPlans', context.createId(), {
    ...fields,
    active,
    activatedAt: active ? context.now : null,
  });
}
