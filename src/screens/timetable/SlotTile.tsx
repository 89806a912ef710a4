import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon, Text } from '../../components';
import { maxFontScales, radii, spacing } from '../../config/tokens';
import { useClassAccent } from '../../hooks/useClassAccent';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppTheme } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/format';
import type { SlotView } from './useSlotViews';

interface SlotTileProps {
  view: SlotView;
  /** Set for the slots of other classes in the timetable of one class. */
  isMuted: boolean;
}

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.fixedFrame };

export function SlotTile({ view, isMuted }: SlotTileProps): ReactElement {
  const { slot, schoolClass, title, shortWeekPattern, isOverlapping } = view;
  const theme = useAppTheme();
  const accent = useClassAccent(schoolClass.id);
  const classColors = isMuted ? theme.tones.neutral : accent;
  const { fill, text: color } = isOverlapping ? theme.tones.error : classColors;
  const [heading, ...lines] = useIsWide()
    ? [title, joinDetails(slot.room, shortWeekPattern)]
    : [schoolClass.name, slot.subject ?? schoolClass.subject, shortWeekPattern || slot.room];

  return (
    <Box style={[styles.tile, { backgroundColor: fill }]}>
      <Box style={styles.heading}>
        {isOverlapping && <Icon name="warning" size={14} color={color} />}
        <Text {...LINE_PROPS} variant="captionStrong" style={[styles.name, { color }]}>
          {heading}
        </Text>
      </Box>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} {...LINE_PROPS} variant="label" style={{ color }}>
          {line}
        </Text>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: '7%',
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
