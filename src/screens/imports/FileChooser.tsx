import type { ReactElement } from 'react';

import { Button, EmptyState, Notice, Row, RowGroup, Screen } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import type { ImportFile } from './useImportFile';

interface FileProps {
  file: ImportFile<unknown>;
}

function FileError({ file }: FileProps): ReactElement | null {
  const { t } = useTranslation('imports');
  return file.errorMessage ? (
    <Notice tone="error" title={t('file.failed')} message={file.errorMessage} />
  ) : null;
}

/** The first step of an import. */
export function FilePrompt({
  file,
  kind,
}: FileProps & { kind: 'students' | 'grades' | 'timetable' }): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <Screen title={t(`${kind}.title`)}>
      <FileError file={file} />
      <EmptyState icon="document-text-outline" title={t(`${kind}.prompt`)} hint={t(`${kind}.hint`)}>
        <Button label={t('file.choose')} loading={file.isReading} onPress={file.chooseFile} />
      </EmptyState>
      <Notice icon="lock-closed-outline" message={t('file.privacy')} />
    </Screen>
  );
}

/** Names the file above its preview. */
export function ChosenFile({ file }: FileProps): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <>
      <FileError file={file} />
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={file.loaded?.name ?? ''}
          accessory={
            <Button
              compact
              variant="text"
              label={t('file.change')}
              loading={file.isReading}
              onPress={file.chooseFile}
            />
          }
        />
      </RowGroup>
    </>
  );
}
