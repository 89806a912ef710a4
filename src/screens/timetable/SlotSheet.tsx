import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, Notice, Sheet } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import {
  buildSlotEdit,
  findBlockingSlot,
  getClassDefaults,
  getEditStart,
  slotFormSchema,
  type SlotFormValues,
  type Timetable,
} from '../../domain/calendar';
import type { RecordChange } from '../../domain/records/changes';
import type { EditContext } from '../../domain/records/ids';
import { useFormDraft } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { useHaptics } from '../../hooks/useHaptics';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { Cell } from './cell';
import { SlotFields } from './SlotFields';
import { useConfirmRecount } from './useConfirmRecount';
import { useSaveSchedule } from './useSaveSchedule';
import { useSlotFormat } from './useSlotFormat';
import type { SlotView } from './useSlotViews';

interface SlotSheetProps {
  timetable: Timetable;
  views: readonly SlotView[];
  cell: Cell;
  /** The slot to edit. Without it, the sheet adds one. */
  edited?: SlotView;
  /** The class that a new slot starts with. */
  classId?: string;
  onClose: () => void;
}

function getInitialValues({ timetable, cell, edited, classId }: SlotSheetProps): SlotFormValues {
  if (edited) {
    const { group, schoolClass } = edited;
    const subject = group[0].subject ?? schoolClass.subject;
    return slotFormSchema.parse({ ...group[0], subject, isDouble: group.length > 1 });
  }
  const [first, second] = timetable.classes;
  const id = classId ?? (second ? undefined : first?.schoolClass.id);
  const defaults = getClassDefaults(timetable, id);
  return { ...cell, ...defaults, classId: id ?? '', weekPattern: 'all', isDouble: false };
}

export function SlotSheet(props: SlotSheetProps): ReactElement {
  const { timetable, views, cell, edited, onClose } = props;
  const { t } = useTranslation(['timetable', 'common']);
  const { formatCell, formatWeekPattern } = useSlotFormat(timetable);
  const { formatDate } = useFormat();
  const haptics = useHaptics();
  const confirmRecount = useConfirmRecount();
  const saveSchedule = useSaveSchedule();
  const initialValues = getInitialValues(props);
  const form = useForm({ resolver: zodResolver(slotFormSchema), defaultValues: initialValues });
  useFormDraft(['slot', timetable.year.name, cell, edited?.slot.id], form);
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const replaced = edited?.group ?? [];

  const currentValues = { ...initialValues, ...useWatch({ control: form.control }) };
  const blockingSlot = findBlockingSlot(timetable, replaced, currentValues);
  const blocking = views.find(({ slot }) => slot === blockingSlot);
  const editStart = getEditStart(timetable, [...replaced, currentValues]);

  const saveSlot = async (values: SlotFormValues | null): Promise<void> => {
    if (values && findBlockingSlot(timetable, replaced, values)) return haptics.rejectInput();
    const buildChanges = (context: EditContext): RecordChange[] =>
      buildSlotEdit(timetable, replaced, values, context);
    // `VersionPicker` has already warned of a chosen date in the past.
    if (!timetable.isDateChosen && !(await confirmRecount(timetable, buildChanges))) return;
    const isSaved = await saveSchedule(buildChanges, t(values ? 'slot.saved' : 'slot.removed'));
    if (isSaved) onClose();
  };

  return (
    <Sheet
      title={t(edited ? 'slot.edit' : 'slot.add')}
      subtitle={joinDetails(
        formatCell(cell),
        editStart && t('version.from', { date: formatDate(editStart, 'dayMonth') }),
      )}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {isSubmitted && !isSubmitting && blocking && (
            <Notice
              tone="error"
              title={t('slot.overlapTitle')}
              message={t('slot.overlap', {
                cell: formatCell(blocking.slot),
                className: blocking.title,
                weeks: formatWeekPattern(blocking.slot.weekPattern),
              })}
            />
          )}
          <Button
            label={t('common:save')}
            loading={isSubmitting}
            onPress={form.handleSubmit(saveSlot)}
          />
        </>
      }
    >
      {replaced.map((slot) => (
        <ConflictEntries key={slot.id} table="slots" record={slot} />
      ))}
      <SlotFields form={form} timetable={timetable} isMovable={!!edited} />
      {edited && (
        <Button variant="danger" label={t('slot.remove')} onPress={() => saveSlot(null)} />
      )}
    </Sheet>
  );
}
