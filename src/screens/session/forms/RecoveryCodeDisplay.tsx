import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Stack, Text } from '../../../components';
import { radii, spacing } from '../../../config/tokens';
import { useAccountName } from '../../../hooks/useAccountName';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormat } from '../../../hooks/useFormat';
import { usePorts } from '../../../hooks/usePorts';
import { createStyles } from '../../../hooks/useTheme';
import { useToday } from '../../../hooks/useToday';

interface RecoveryCodeDisplayProps {
  code: string;
  onContinue: () => void;
}

export function RecoveryCodeDisplay({ code, onContinue }: RecoveryCodeDisplayProps): ReactElement {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const { share, textPrinter } = usePorts();
  const { showError } = useFeedback();
  const account = useAccountName();
  const date = useFormat().formatDate(useToday());
  const documentText = t('newCode.document', { code, account, date });

  const showExportError = (): void => showError(t('newCode.exportFailed'));
  const printCode = (): Promise<void> => textPrinter.printText(documentText).catch(showExportError);
  const saveCode = (): Promise<void> =>
    share
      .shareFile({
        name: t('newCode.fileName'),
        mimeType: 'text/plain',
        bytes: utf8ToBytes(documentText),
      })
      .catch(showExportError);

  return (
    <>
      <Text testID="recovery-code-value" selectable variant="subheading" style={styles.code}>
        {code.replaceAll('-', ' ')}
      </Text>
      <Stack direction="row" gap="sm" wrap>
        <Button
          compact
          variant="secondary"
          icon="download-outline"
          label={t('newCode.save')}
          onPress={saveCode}
          style={styles.exportButton}
        />
        <Button
          compact
          variant="secondary"
          icon="print-outline"
          label={t('newCode.print')}
          onPress={printCode}
          style={styles.exportButton}
        />
      </Stack>
      <Notice tone="warning" title={t('newCode.warningTitle')} message={t('newCode.warning')} />
      <Button label={t('newCode.stored')} onPress={onContinue} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  code: {
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.inputFill,
    letterSpacing: 2,
    lineHeight: 34,
    textAlign: 'center',
  },
  exportButton: { flexGrow: 1 },
}));
