import useLatestCallback from 'use-latest-callback';

import { buildPostponeChanges, buildStatusChanges, listPostponeMoves } from '../../domain/calendar';
import type { LessonStatus } from '../../domain/records/schedule';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import type { OpenLesson } from './useOpenLesson';

interface LessonStatusActions {
  setStatus: (status: LessonStatus) => Promise<void>;
  canPostpone: boolean;
  /** Asks whether to move the plan, and those after it, one lesson on. */
  offerPostponement: () => Promise<void>;
}

export function useLessonStatus({ entry, laterEntries }: OpenLesson): LessonStatusActions {
  const { t } = useTranslation('lessons');
  const { formatDate } = useFormat();
  const { confirm } = useFeedback();
  const save = useSave();
  const today = useToday();
  const moves = listPostponeMoves(entry, laterEntries, today);
  // A pending auto-save or a sync can change a plan while the dialog is open.
  const getLatestMoves = useLatestCallback(() => moves);

  const offerPostponement = async (): Promise<void> => {
    const [firstMove] = getLatestMoves();
    if (!firstMove) return;
    const count = getLatestMoves().length;
    const isConfirmed = await confirm({
      icon: 'arrow-redo-outline',
      title: t('postpone.title'),
      message: t('postpone.message', { count, date: formatDate(firstMove.target.date, 'long') }),
      confirmLabel: t('postpone.confirm'),
      cancelLabel: t('postpone.keep'),
    });
    if (!isConfirmed) return;
    await save((context) => buildPostponeChanges(getLatestMoves(), context), {
      undoMessage: t('postpone.saved', { count }),
    });
  };

  const setStatus = async (status: LessonStatus): Promise<void> => {
    if (status === entry.status) return;
    const isSaved = await save((context) => buildStatusChanges(entry.lessons, status, context), {
      undoMessage: t(`statusSaved.${status}`),
    });
    if (isSaved && status === 'cancelled') await offerPostponement();
  };

  return { setStatus, canPostpone: moves.length > 0, offerPostponement };
}
