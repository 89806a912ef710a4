import { memo, type ReactElement } from 'react';

import { IconButton } from '../../../components';
import { useTranslation } from '../../../i18n/useTranslation';
import type { TableEditor } from './useTableEditor';

interface EntryActionsProps extends Pick<
  TableEditor,
  'canUndo' | 'clearCell' | 'undoLastWrite' | 'selectCell'
> {
  onOpenDetails: () => void;
}

export const EntryActions = memo(function EntryActions({
  canUndo,
  clearCell,
  undoLastWrite,
  selectCell,
  onOpenDetails,
}: EntryActionsProps): ReactElement {
  const { t } = useTranslation('grades');
  return (
    <>
      <IconButton icon="chatbubble-outline" label={t('entry.comment')} onPress={onOpenDetails} />
      <IconButton icon="trash-outline" label={t('clearGrade')} onPress={clearCell} />
      <IconButton
        icon="arrow-undo-outline"
        label={t('entry.undo')}
        disabled={!canUndo}
        onPress={undoLastWrite}
      />
      <IconButton
        icon="checkmark"
        tinted
        label={t('entry.finish')}
        onPress={() => selectCell(null)}
      />
    </>
  );
});
