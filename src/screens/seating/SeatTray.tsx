import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { BottomBar, IconButton, Stack, Text } from '../../components';
import { sizes, spacing, WIDE_LAYOUT_MIN_WIDTH } from '../../config/tokens';
import type { Student } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import { createStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { useDeskStyles } from './deskStyles';
import type { SeatEditor } from './useSeatEditor';

interface SeatTrayProps {
  editor: SeatEditor;
  unseatedStudents: readonly Student[];
  renderStudent: (student: Student) => ReactNode;
  onOpenQuickCard: (student: Student) => void;
  ref: Ref<View>;
}

/** In a lower window, several rows of students would leave no room for the plan. */
const MIN_HEIGHT_TO_WRAP = 700;

/** Docked below the plan: the next step, the selected student's actions and those without a seat. */
export function SeatTray({
  editor,
  unseatedStudents,
  renderStudent,
  onOpenQuickCard,
  ref,
}: SeatTrayProps): ReactElement {
  const { t } = useTranslation('seating');
  const styles = useStyles();
  const deskStyles = useDeskStyles();
  const { width, height } = useWindowDimensions();
  const wrapsTokens = width >= WIDE_LAYOUT_MIN_WIDTH && height >= MIN_HEIGHT_TO_WRAP;
  const { selectedStudent, isEditingDesks } = editor;
  const hint = selectedStudent
    ? t('hints.selected', { name: formatStudentName(selectedStudent) })
    : t(isEditingDesks ? 'hints.editDesks' : 'hints.idle');

  const tokens = (
    <Stack
      role="group"
      aria-label={t('tray.title')}
      direction="row"
      gap="xs"
      wrap={wrapsTokens}
      style={styles.tokens}
    >
      {unseatedStudents.map((student) => (
        <View key={student.id} style={deskStyles.token}>
          {renderStudent(student)}
        </View>
      ))}
    </Stack>
  );

  return (
    <BottomBar>
      <View ref={ref} testID="seating-tray" style={styles.tray}>
        <Stack direction="row" gap={0} style={styles.header}>
          <Stack grow gap={0}>
            {unseatedStudents.length > 0 && (
              <Text variant="captionStrong">{`${t('tray.title')} (${unseatedStudents.length})`}</Text>
            )}
            <Text
              aria-live="polite"
              variant="label"
              color={selectedStudent ? 'primary' : 'textSecondary'}
            >
              {hint}
            </Text>
          </Stack>
          {selectedStudent && (
            <IconButton
              icon="id-card-outline"
              label={t('quickCard.open')}
              onPress={() => onOpenQuickCard(selectedStudent)}
            />
          )}
          {selectedStudent && !unseatedStudents.includes(selectedStudent) && (
            <IconButton
              icon="person-remove-outline"
              label={t('tray.unseat')}
              onPress={() => editor.placeStudent(selectedStudent, null)}
            />
          )}
        </Stack>
        {unseatedStudents.length > 0 &&
          (wrapsTokens ? tokens : <ScrollView horizontal>{tokens}</ScrollView>)}
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tray: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  header: { minHeight: sizes.input, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  tokens: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
