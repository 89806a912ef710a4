import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Stack, type IconName } from '../../components';
import { getFileName, type ReportDocument } from '../../domain/reports/document';
import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import type { ReportFormat } from './documents/reportFormat';
import { useReportFormat } from './useReportFormat';

interface ExportButtonsProps {
  buildDocument: (format: ReportFormat) => ReportDocument | Promise<ReportDocument>;
}

interface FileType {
  extension: 'pdf' | 'csv';
  mimeType: string;
  icon: IconName;
}

const FILE_TYPES: readonly FileType[] = [
  { extension: 'pdf', mimeType: 'application/pdf', icon: 'document-text-outline' },
  { extension: 'csv', mimeType: 'text/csv', icon: 'grid-outline' },
];
const MAX_LISTED_CHARACTERS = 8;

export function ExportButtons({ buildDocument }: ExportButtonsProps): ReactElement {
  const format = useReportFormat();
  const { t } = format;
  const { pdf, share } = usePorts();
  const { showError, showMessage } = useFeedback();
  const [pendingType, setPendingType] = useState<FileType | null>(null);

  const renderFile = async (document: ReportDocument, type: FileType): Promise<Uint8Array> => {
    if (type.extension === 'csv') {
      const { renderCsv } = await import('../../domain/reports/csv');
      return renderCsv(document);
    }
    const { bytes, missingCharacters } = await pdf.renderDocument(document);
    const characters = missingCharacters.slice(0, MAX_LISTED_CHARACTERS).join(' ');
    if (characters) showMessage(t('export.missingCharacters', { characters }));
    return bytes;
  };

  const exportFile = async (type: FileType): Promise<void> => {
    setPendingType(type);
    try {
      const document = await buildDocument(format);
      const bytes = await renderFile(document, type);
      const name = getFileName(document, type.extension);
      await share.shareFile({ name, mimeType: type.mimeType, bytes });
    } catch {
      showError(t('export.failed'));
    } finally {
      setPendingType(null);
    }
  };

  return (
    <Stack direction="row" wrap>
      {FILE_TYPES.map((type) => (
        <Button
          key={type.extension}
          variant="secondary"
          compact
          icon={type.icon}
          label={t(`export.${type.extension}`)}
          loading={pendingType === type}
          disabled={pendingType !== null && pendingType !== type}
          onPress={() => exportFile(type)}
          style={styles.button}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 140 },
});
