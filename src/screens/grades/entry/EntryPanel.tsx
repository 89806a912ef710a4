import { useMemo, type ReactElement } from 'react';

import { BottomBar, Box, Stack, Text } from '../../../components';
import { KeypadKey, ScaleKeypad } from '../../../components/grades/Keypad';
import { contentWidths, spacing } from '../../../config/tokens';
import type { GradeScale } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { createStyles } from '../../../hooks/useTheme';
import { useTranslation } from '../../../i18n/useTranslation';
import { MAX_FONT_SCALE } from '../table/tableMetrics';
import { DigitKeypad } from './DigitKeypad';
import { EntryActions } from './EntryActions';
import type { CellSelection } from './selection';
import type { TableEditor } from './useTableEditor';

interface EntryPanelProps {
  editor: TableEditor;
  selection: CellSelection;
  scale: GradeScale;
  onOpenDetails: () => void;
}

/** Docked below the table while a cell is selected: its student, its actions and the keypad. */
export function EntryPanel({
  editor,
  selection,
  scale,
  onOpenDetails,
}: EntryPanelProps): ReactElement {
  const { t } = useTranslation('grades');
  const styles = useStyles();
  const { formatInputHint } = useGradeFormat();
  const { student, assessment } = selection;
  const { hasKeypad, selectNextStudent } = editor;
  const inputHint = formatInputHint(assessment, scale);
  const takesDigits = Boolean(assessment.maxPoints) || scale === 'percent';

  const nextKey = useMemo(
    () => (
      <KeypadKey
        key="next"
        label={t('entry.next')}
        icon="arrow-down"
        emphasis="high"
        onPress={selectNextStudent}
      />
    ),
    [t, selectNextStudent],
  );

  return (
    <BottomBar style={styles.panel}>
      <Stack gap="xs" style={hasKeypad && styles.keypadColumn}>
        <Stack direction="row" gap={0}>
          <Box aria-live="polite" style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatStudentName(student)}
            </Text>
            <Text
              variant="label"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {hasKeypad ? assessment.title : `${assessment.title} · ${t('entry.keyboardHint')}`}
            </Text>
          </Box>
          <EntryActions
            canUndo={editor.canUndo}
            clearCell={editor.clearCell}
            undoLastWrite={editor.undoLastWrite}
            selectCell={editor.selectCell}
            onOpenDetails={onOpenDetails}
          />
        </Stack>
        {editor.isDraftRefused && (
          <Stack role="alert" direction="row" gap="sm" wrap style={styles.error}>
            <Text variant="captionStrong" color="error">
              {t('outsideScale')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {inputHint}
            </Text>
          </Stack>
        )}
        {hasKeypad && takesDigits && (
          <DigitKeypad text={editor.draft} onChangeText={editor.setDraft} submitKey={nextKey} />
        )}
        {hasKeypad && !takesDigits && (
          <ScaleKeypad scale={scale} onSelect={editor.enterValue} lastKey={nextKey} />
        )}
      </Stack>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  keypadColumn: { width: '100%', maxWidth: contentWidths.narrow, alignSelf: 'center' },
  texts: { flex: 1, paddingLeft: spacing.xs },
  error: { paddingHorizontal: spacing.xs },
}));
