import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Stack, Text } from '../../components';
import { spacing } from '../../config/tokens';
import type { SchoolClass } from '../../domain/records';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useTranslation } from '../../i18n/useTranslation';

interface GradesToolbarProps {
  schoolClass: SchoolClass;
  onCreateAssessment: () => void;
  onImport: () => void;
  onOpenSettings: () => void;
  /** Absent while there is nothing to undo. */
  onUndo?: () => unknown;
}

export function GradesToolbar({
  schoolClass,
  onCreateAssessment,
  onImport,
  onOpenSettings,
  onUndo,
}: GradesToolbarProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatMethod } = useGradeFormat();
  return (
    <Stack gap="xs" style={styles.toolbar}>
      <Stack direction="row" gap={0}>
        <Stack direction="row" grow>
          <Button compact icon="add" label={t('assessment.new')} onPress={onCreateAssessment} />
        </Stack>
        {onUndo && (
          <IconButton icon="arrow-undo-outline" label={t('entry.undo')} onPress={onUndo} />
        )}
        <IconButton icon="download-outline" label={t('table.import')} onPress={onImport} />
        <IconButton icon="options-outline" label={t('table.settings')} onPress={onOpenSettings} />
      </Stack>
      <Text variant="label" color="textSecondary">
        {t(`scales.${schoolClass.gradeScale}`)} · {formatMethod(schoolClass)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
});
