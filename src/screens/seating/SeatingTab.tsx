import { useMemo, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScreenBody, Skeleton } from '../../components';
import { NoStudents } from '../../components/NoStudents';
import type { ClassRecords, SeatingPlan } from '../../domain/records';
import { buildDelete, buildUpdate } from '../../domain/records/changes';
import { pickEditedFields } from '../../domain/records/editedFields';
import {
  buildNewPlan,
  createDefaultGrid,
  getActivePlan,
  type LayoutFields,
} from '../../domain/seating/plans';
import { hasLeftBefore } from '../../domain/students';
import { usePorts } from '../../hooks/usePorts';
import { useClassRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { LayoutBar } from './LayoutBar';
import { LayoutSheet } from './LayoutSheet';
import { NoSeatingPlan } from './NoSeatingPlan';
import { SeatingEditor } from './SeatingEditor';

function SeatingContent({
  records,
}: {
  records: ClassRecords<'students' | 'seatingPlans'>;
}): ReactElement {
  const { t } = useTranslation('seating');
  const { crypto } = usePorts();
  const save = useSave();
  const today = useToday();
  const [shownPlanId, setShownPlanId] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);
  const [editedPlan, setEditedPlan] = useState<SeatingPlan | null>(null);

  // A student who has yet to join can be seated in advance.
  const students = useMemo(
    () => records.students.filter((student) => !hasLeftBefore(student, today)),
    [records.students, today],
  );
  const plans = records.seatingPlans;
  const shownPlan = plans.find(({ id }) => id === shownPlanId) ?? getActivePlan(plans);
  const startCreating = (): void => setIsCreating(true);
  const stopEditing = (): void => setEditedPlan(null);

  const createPlan = async (fields: LayoutFields, sourcePlan?: SeatingPlan): Promise<void> => {
    const newPlan = {
      id: crypto.createUuid(),
      classId: records.schoolClass.id,
      fields,
      sourcePlan,
    };
    if (!(await save(({ now }) => buildNewPlan(plans, newPlan, now)))) return;
    setShownPlanId(newPlan.id);
    setIsCreating(false);
  };

  const updatePlan = (plan: SeatingPlan, fields: LayoutFields): Promise<boolean> =>
    save(() => [buildUpdate('seatingPlans', plan, pickEditedFields(plan, fields))], {
      onSaved: stopEditing,
    });

  const deletePlan = (plan: SeatingPlan): Promise<boolean> =>
    save(({ now }) => [buildDelete('seatingPlans', plan, now)], {
      undoMessage: t('form.deleted'),
      onSaved: stopEditing,
    });

  return (
    <GestureHandlerRootView>
      {shownPlan ? (
        <SeatingEditor
          plan={shownPlan}
          students={students}
          header={
            <LayoutBar
              plans={plans}
              shownPlan={shownPlan}
              onShow={setShownPlanId}
              onEdit={() => setEditedPlan(shownPlan)}
              onCreate={startCreating}
            />
          }
        />
      ) : (
        <ScreenBody>
          <NoSeatingPlan onCreate={startCreating} />
        </ScreenBody>
      )}
      {isCreating && (
        <LayoutSheet
          subjectId={records.schoolClass.id}
          initialFields={{
            ...(shownPlan ?? createDefaultGrid(students.length)),
            name: t('form.defaultName', { number: plans.length + 1 }),
          }}
          sourcePlan={shownPlan}
          onSubmit={createPlan}
          onClose={() => setIsCreating(false)}
        />
      )}
      {editedPlan && (
        <LayoutSheet
          subjectId={editedPlan.id}
          initialFields={editedPlan}
          onSubmit={(fields) => updatePlan(editedPlan, fields)}
          onDelete={() => deletePlan(editedPlan)}
          onClose={stopEditing}
        />
      )}
    </GestureHandlerRootView>
  );
}

/** Import this lazily: it brings in gesture-handler and reanimated. */
export function SeatingTab({ classId }: { classId: string }): ReactElement {
  const records = useClassRecords(classId, ['students', 'seatingPlans']);
  if (records?.students.length) return <SeatingContent records={records} />;
  return (
    <ScreenBody>
      {records ? <NoStudents classId={classId} /> : <Skeleton rowCount={6} />}
    </ScreenBody>
  );
}
