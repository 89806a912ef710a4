import type { ReactElement } from 'react';

import { Button, Sheet, Stack, Text } from '../../../components';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RecordDescription } from '../describeRecord';

interface DeletedEntrySheetProps {
  description: RecordDescription;
  /** The number of records that were deleted together with this one. */
  childCount: number;
  onRestore: () => unknown;
  onErase: (subject: string) => unknown;
  onClose: () => void;
}

export function DeletedEntrySheet({
  description: { title, subtitle },
  childCount,
  onRestore,
  onErase,
  onClose,
}: DeletedEntrySheetProps): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {childCount > 0 && <Text>{t('deleted.children', { count: childCount })}</Text>}
      <Stack gap="sm">
        <Button icon="arrow-undo-outline" label={t('deleted.restore')} onPress={onRestore} />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('deleted.erase')}
          onPress={() => onErase(title)}
        />
      </Stack>
    </Sheet>
  );
}
