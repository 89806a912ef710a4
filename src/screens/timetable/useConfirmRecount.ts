import { listRecountedDates } from '../../domain/absences/recount';
import type { Timetable } from '../../domain/calendar';
import type { RecordChange } from '../../domain/records/changes';
import type { EditContext } from '../../domain/records/ids';
import { useAppDispatch } from '../../hooks/useStore';
import { createEditContext } from '../../store/records/thunks';
import { useConfirmPastChange } from './useConfirmPastChange';

type ConfirmRecount = (
  timetable: Pick<Timetable, 'classes' | 'year'>,
  buildChanges: (context: EditContext) => RecordChange[],
) => Promise<boolean>;

/**
 * Asks before a timetable edit that recounts recorded absences. An edit starts on the last day of
 * the year at the latest, so that happens even without backdating.
 */
export function useConfirmRecount(): ConfirmRecount {
  const dispatch = useAppDispatch();
  const confirmPastChange = useConfirmPastChange();
  return ({ classes, year }, buildChanges) => {
    const context = dispatch(createEditContext());
    return confirmPastChange(
      listRecountedDates(classes, year, buildChanges(context), context.today),
    );
  };
}
