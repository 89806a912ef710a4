import { memo, type ReactElement } from 'react';

import {
  Avatar,
  Badge,
  Box,
  Icon,
  IconButton,
  Text,
  Touchable,
  type IconName,
  type Tone,
} from '../../../components';
import { getTabStopProps } from '../../../components/tabStop';
import { fonts, maxFontScales, radii, sizes, spacing } from '../../../config/tokens';
import type { Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { createStyles, useAppTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';

/** What the list and the seating plan show of a student. The fields are primitives, for `memo`. */
export interface StudentStatus {
  label: string;
  /** Replaces `label` on a seat. */
  shortLabel?: string;
  /** Without a tone, the status is the ordinary one and only its icon is shown. */
  tone?: Tone;
  icon?: IconName;
  details?: string;
  /** The status is being stored. */
  isPending?: boolean;
}

export interface StudentControlProps extends StudentStatus {
  student: Student;
  /** Whether Tab reaches this student. The arrow keys reach the others. */
  isTabStop: boolean;
  onPress: (student: Student) => void;
  onOpenOptions?: (student: Student) => void;
}

function getAccessibleName({ student, label, details }: StudentControlProps): string {
  return `${formatStudentName(student)}: ${joinDetails(label, details)}`;
}

export const StudentRow = memo(function StudentRow(props: StudentControlProps): ReactElement {
  const { student, label, tone, icon, details, onPress, onOpenOptions } = props;
  const { t } = useTranslation('lessons');
  const styles = useStyles();
  const name = formatStudentName(student);
  return (
    <Box style={styles.row}>
      <Touchable
        aria-busy={props.isPending}
        {...getTabStopProps(props.isTabStop)}
        aria-label={getAccessibleName(props)}
        onPress={() => onPress(student)}
        onLongPress={onOpenOptions && (() => onOpenOptions(student))}
        style={styles.rowButton}
      >
        <Avatar name={name} size={32} />
        <Box style={styles.texts}>
          <Text style={styles.name}>{name}</Text>
          {!!details && (
            <Text variant="label" color="textSecondary">
              {details}
            </Text>
          )}
        </Box>
        {tone ? <Badge label={label} tone={tone} /> : icon && <Icon name={icon} />}
      </Touchable>
      {onOpenOptions && (
        <IconButton
          {...getTabStopProps(props.isTabStop)}
          icon="ellipsis-vertical"
          color="textSecondary"
          label={t('attendance.options', { name })}
          onPress={() => onOpenOptions(student)}
        />
      )}
    </Box>
  );
});

const SEAT_TEXT_PROPS = {
  variant: 'label',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.fixedFrame,
} as const;

export const StudentSeat = memo(function StudentSeat(props: StudentControlProps): ReactElement {
  const { student, label, shortLabel = label, tone, onPress, onOpenOptions } = props;
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  const color = tone ? tones[tone].text : colors.text;
  return (
    <Touchable
      aria-busy={props.isPending}
      {...getTabStopProps(props.isTabStop)}
      aria-label={getAccessibleName(props)}
      onPress={() => onPress(student)}
      onLongPress={onOpenOptions && (() => onOpenOptions(student))}
      style={[
        styles.seat,
        tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].solid },
      ]}
    >
      <Text {...SEAT_TEXT_PROPS} style={[styles.seatText, styles.seatName, { color }]}>
        {student.firstName}
      </Text>
      <Text {...SEAT_TEXT_PROPS} color="textSecondary" style={[styles.seatText, tone && { color }]}>
        {student.lastName}
      </Text>
      {tone && (
        <Text {...SEAT_TEXT_PROPS} style={[styles.seatText, styles.seatName, { color }]}>
          {shortLabel}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    // The card clips the border of the first row.
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rowButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.denseRow,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 2,
    outlineOffset: -3,
  },
  texts: { flex: 1 },
  name: { fontFamily: fonts.medium, lineHeight: 20 },
  seat: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  seatText: { letterSpacing: -0.3 },
  seatName: { fontFamily: fonts.semiBold },
}));
