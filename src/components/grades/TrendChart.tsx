import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Polyline, Text as SvgText } from 'react-native-svg';

import { contentWidths, maxFontScales, spacing, typography } from '../../config/tokens';
import type { GradeEntry } from '../../domain/grading/entries';
import { isFailing, normalizeGrade } from '../../domain/grading/scales';
import { buildTrendSeries, type TrendPoint } from '../../domain/grading/statistics';
import { groupBy } from '../../domain/groupBy';
import type { GradeScale } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useAppTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface TrendChartProps {
  entries: readonly GradeEntry[];
  scale: GradeScale;
}

interface TrendPlotProps {
  series: readonly TrendPoint[];
  scale: GradeScale;
  width: number;
}

const PLOT_HEIGHT = 160;
const AXIS_WIDTH = 30;
const PLOT_INSET = 10;
/** The screen's padding, and the card's border and padding. */
const CARD_INSET = spacing.lg + 1 + spacing.lg;
const AXIS_TICKS: Record<GradeScale, number[]> = {
  '1-6': [1, 2, 3, 4, 5, 6],
  '15-0': [15, 10, 5, 0],
  percent: [100, 75, 50, 25, 0],
};

function buildCirclePath(x: number, y: number, radius: number): string {
  const halfCircle = `a${radius},${radius} 0 1,0`;
  return `M${x - radius},${y}${halfCircle} ${2 * radius},0${halfCircle} ${-2 * radius},0`;
}

// Shapes of one colour share a path, because each SVG element is a native view on a phone.
function TrendPlot({ series, scale, width }: TrendPlotProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const getY = (value: number): number =>
    PLOT_INSET + (1 - normalizeGrade(value, scale)) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const getX = (index: number): number => {
    const fraction = series.length > 1 ? index / (series.length - 1) : 0.5;
    return AXIS_WIDTH + PLOT_INSET + fraction * (width - AXIS_WIDTH - 2 * PLOT_INSET);
  };
  const points = series.map(({ assessment, value }, index) => ({
    x: Math.round(getX(index)),
    y: Math.round(getY(value)),
    radius: assessment.type === 'exam' ? 5 : 3,
    color: isFailing(value, scale) ? tones.error.solid : colors.primary,
  }));
  const ticks = AXIS_TICKS[scale];

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path
        d={ticks.map((tick) => `M${AXIS_WIDTH},${getY(tick)}H${width}`).join('')}
        stroke={colors.border}
      />
      {ticks.map((tick) => (
        <SvgText
          key={tick}
          x={AXIS_WIDTH - 7}
          y={getY(tick) + 4}
          textAnchor="end"
          fill={colors.textSecondary}
          fontFamily={typography.label.fontFamily}
          fontSize={typography.label.fontSize}
        >
          {tick}
        </SvgText>
      ))}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {[...groupBy(points, ({ color }) => color)].map(([color, circles]) => (
        <Path
          key={color}
          d={circles.map(({ x, y, radius }) => buildCirclePath(x, y, radius)).join('')}
          fill={color}
        />
      ))}
    </Svg>
  );
}

/** Plots one point per assessment, with better grades higher up on every scale. */
export function TrendChart({ entries, scale }: TrendChartProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate } = useFormat();
  const { formatDecimal } = useGradeFormat();
  const { width: windowWidth } = useWindowDimensions();
  // The width of a card's content stands in until the layout event, which follows the first paint.
  const [width, setWidth] = useState(
    Math.min(windowWidth, contentWidths.readable) - 2 * CARD_INSET,
  );
  const series = buildTrendSeries(entries);
  const firstPoint = series[0];
  const lastPoint = series[series.length - 1];

  if (!firstPoint || !lastPoint) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('trend.empty')}
      </Text>
    );
  }

  const values = series.map(({ value }) => formatDecimal(value)).join('; ');
  const captions = [
    formatDate(firstPoint.assessment.date, 'dayMonth'),
    t('trend.hint'),
    formatDate(lastPoint.assessment.date, 'dayMonth'),
  ];
  return (
    <Stack gap="xs" accessible role="img" aria-label={t('trend.description', { values })}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <TrendPlot series={series} scale={scale} width={width} />}
      </View>
      <Stack direction="row" justify="space-between" wrap style={styles.captions}>
        {captions.map((caption, index) => (
          <Text
            key={index}
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.fixedFrame}
          >
            {caption}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
  captions: { paddingLeft: AXIS_WIDTH },
});
