import type { ReactElement } from 'react';

import { BottomBar, Button } from '../../../components';
import { spacing } from '../../../config/tokens';
import type { LessonBlock } from '../../../domain/calendar';
import {
  buildAllPresentChanges,
  getLessonAttendance,
  isQuickMark,
} from '../../../domain/lessonAttendance';
import { useClassRecords } from '../../../hooks/useRecords';
import { createStyles } from '../../../hooks/useTheme';
import { useTranslation } from '../../../i18n/useTranslation';
import { useCompleteAttendance } from '../useCompleteAttendance';

/** The actions that end the roll call. Renders nothing if none of them would change anything. */
export function AttendanceBar({ entry }: { entry: LessonBlock }): ReactElement | null {
  const { t } = useTranslation('lessons');
  const styles = useStyles();
  const completeAttendance = useCompleteAttendance(entry);
  const records = useClassRecords(entry.classId, ['students', 'absences']);
  if (!records || entry.status === 'cancelled') return null;

  const { roster, states, missingStudents } = getLessonAttendance(records, entry);
  const quickMarkCount = [...states.values()].filter(isQuickMark).length;
  if (roster.length === 0 || (entry.status === 'held' && quickMarkCount === 0)) return null;

  return (
    <BottomBar style={styles.bar}>
      <Button
        compact
        variant={quickMarkCount > 0 ? 'secondary' : 'primary'}
        icon={quickMarkCount > 0 ? undefined : 'checkmark-done'}
        label={t('attendance.markAllPresent')}
        onPress={() =>
          completeAttendance(missingStudents.length - quickMarkCount, (context, storedRecords) =>
            buildAllPresentChanges(storedRecords, entry, context),
          )
        }
        style={styles.button}
      />
      {quickMarkCount > 0 && entry.status === 'planned' && (
        <Button
          compact
          label={t('attendance.markRestPresent')}
          onPress={() => completeAttendance(missingStudents.length)}
          style={styles.button}
        />
      )}
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
