import { memo, type ReactElement } from 'react';

import { BareText } from '../../../components';
import { fonts, typography } from '../../../config/tokens';
import type { GradeKey } from '../../../domain/grading/gradeChanges';
import { createStyles } from '../../../hooks/useTheme';
import type { CellDescription } from '../useCellDescription';
import { FONT_SCALE, ROW_HEIGHT } from './tableMetrics';

interface TableCellProps extends CellDescription, GradeKey {
  isPending: boolean;
  onSelect: (key: GradeKey) => void;
}

/** Text up to this length fits every cell. Each clipped cell slows down every frame. */
const MAX_UNCLIPPED_LENGTH = 4;

// A cell is a single text node, because hundreds are mounted while scrolling.
export const TableCell = memo(function TableCell({
  assessmentId,
  studentId,
  appearance,
  text,
  pointsText,
  label,
  hasComment,
  isPending,
  onSelect,
}: TableCellProps): ReactElement {
  const styles = useStyles();
  const mainText = text || ' ';
  return (
    <BareText
      role="cell"
      aria-label={label}
      allowFontScaling={false}
      aria-busy={isPending || undefined}
      numberOfLines={text.length + pointsText.length > MAX_UNCLIPPED_LENGTH ? 1 : undefined}
      onPress={() => onSelect({ assessmentId, studentId })}
      style={[styles.cell, styles[appearance]]}
    >
      {pointsText === '' && !hasComment ? (
        mainText
      ) : (
        <>
          {pointsText !== '' && <BareText style={styles.points}>{pointsText} · </BareText>}
          {mainText}
          {hasComment && <BareText style={styles.commentMarker}> •</BareText>}
        </>
      )}
    </BareText>
  );
});

export const MeanCell = memo(function MeanCell({
  text,
  label,
}: Pick<CellDescription, 'text' | 'label'>): ReactElement {
  const styles = useStyles();
  return (
    <BareText
      role="cell"
      aria-label={label}
      allowFontScaling={false}
      style={[styles.cell, styles.mean]}
    >
      {text}
    </BareText>
  );
});

const SMALL_FONT_SIZE = typography.label.fontSize * FONT_SCALE;

const useStyles = createStyles(({ colors, tones }) => ({
  cell: {
    flex: 1,
    height: ROW_HEIGHT,
    lineHeight: ROW_HEIGHT - 1,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize * FONT_SCALE,
    textAlign: 'center',
    userSelect: 'none',
    cursor: 'pointer',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  normal: { color: colors.text },
  failing: { color: tones.error.text, backgroundColor: tones.error.fill, fontFamily: fonts.bold },
  warning: {
    color: tones.warning.text,
    backgroundColor: tones.warning.fill,
    fontSize: SMALL_FONT_SIZE,
  },
  muted: { backgroundColor: tones.neutral.fill },
  mean: {
    cursor: 'auto',
    color: colors.textSecondary,
    backgroundColor: colors.inputFill,
    fontSize: typography.caption.fontSize * FONT_SCALE,
  },
  points: { fontFamily: fonts.regular, fontSize: SMALL_FONT_SIZE },
  commentMarker: { color: colors.primary },
}));
