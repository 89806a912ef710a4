import type { TableRecord } from '../../../domain/records';
import { useFeedback } from '../../../hooks/useFeedback';
import { useStorageAction } from '../../../hooks/useStorageAction';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectFirstDownload } from '../../../store/sync/selectors';
import { eraseWithChildren } from '../../../store/sync/thunks';

/** Asks for confirmation, naming `subject`, and erases `targets` with their children. */
export type Erase = (targets: readonly TableRecord[], subject: string) => Promise<void>;

export function useErase(): Erase {
  const { t } = useTranslation('sync');
  const { confirm, showError, showMessage } = useFeedback();
  const runStorageAction = useStorageAction();
  const isDownloading = useAppSelector(selectFirstDownload) !== null;

  return async (targets, subject) => {
    // Children that have not been downloaded yet would escape the erasure.
    if (isDownloading) return showError(t('deleted.waitForDownload'));
    const isConfirmed = await confirm({
      destructive: true,
      title: t('deleted.eraseTitle'),
      message: t('deleted.eraseMessage', { subject }),
      confirmLabel: t('deleted.erase'),
    });
    if (!isConfirmed) return;
    showMessage(t('deleted.erasing'));
    await runStorageAction(eraseWithChildren(targets), t('deleted.erased'));
  };
}
