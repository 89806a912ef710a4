import type { RecordChange } from '../../domain/records/changes';
import type { EditContext } from '../../domain/records/ids';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { createEditContext } from '../../store/records/thunks';

type SaveSchedule = (
  buildChanges: (context: EditContext) => RecordChange[],
  message: string,
) => Promise<boolean>;

/** Saves an edit of the timetable or the school year. The message also says if plans were moved. */
export function useSaveSchedule(): SaveSchedule {
  const { t } = useTranslation('timetable');
  const dispatch = useAppDispatch();
  const save = useSave();

  return async (buildChanges, message) => {
    const changes = buildChanges(dispatch(createEditContext()));
    if (changes.length === 0) return true;
    const movesPlans = changes.some(({ table }) => table === 'lessons');
    return save(() => changes, {
      undoMessage: movesPlans ? t('slot.plansMoved', { message }) : message,
    });
  };
}
