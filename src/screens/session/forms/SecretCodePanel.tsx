import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ReactElement } from 'react';

import { Box, Button, Stack, Text } from '../../../components';
import { radii, spacing } from '../../../config/tokens';
import { useFeedback } from '../../../hooks/useFeedback';
import { usePorts } from '../../../hooks/usePorts';
import { createStyles } from '../../../hooks/useTheme';
import { useTranslation } from '../../../i18n/useTranslation';

interface SecretCodePanelProps {
  code: string;
  /** The text that is saved as `fileName` or printed. */
  documentText: string;
  fileName: string;
  testID: string;
}

/** Shows a secret code and offers to save or print it. */
export function SecretCodePanel({
  code,
  documentText,
  fileName,
  testID,
}: SecretCodePanelProps): ReactElement {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const { share, textPrinter } = usePorts();
  const { showError } = useFeedback();

  const showExportError = (): void => showError(t('newCode.exportFailed'));
  const printCode = (): Promise<void> => textPrinter.printText(documentText).catch(showExportError);
  const saveCode = (): Promise<void> =>
    share
      .shareFile({ name: fileName, mimeType: 'text/plain', bytes: utf8ToBytes(documentText) })
      .catch(showExportError);

  return (
    <>
      <Box style={styles.frame}>
        <Text testID={testID} selectable variant="subheading" style={styles.code}>
          {code.replaceAll('-', ' ')}
        </Text>
      </Box>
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
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.inputFill,
  },
  code: { maxWidth: 280, fontSize: 18, letterSpacing: 1.5, lineHeight: 34, textAlign: 'center' },
  exportButton: { flexGrow: 1 },
}));
