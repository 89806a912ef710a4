import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components';
import { radii, sizes, spacing } from '../../config/tokens';
import type { SeatingPlan } from '../../domain/records';
import type { Desk } from '../../domain/records/seatingPlan';
import {
  computePlanGeometry,
  DESK_HEIGHT,
  findPositionAt,
  type Point,
} from '../../domain/seating/geometry';
import { getSceneWidth } from '../../hooks/useIsWide';
import { createStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';

export interface PlanCanvasHandle {
  /** `point` is in window coordinates. */
  findPositionAt: (point: Point) => Desk | undefined;
}

interface PlanCanvasProps {
  plan: SeatingPlan;
  /** Called for every grid position. The result fills the frame of the desk. */
  renderDesk: (desk: Desk) => ReactNode;
  ref?: Ref<PlanCanvasHandle>;
}

/** Lays out the board and the desks of `plan`. It scrolls sideways if the desks do not fit. */
export function PlanCanvas({ plan, renderDesk, ref }: PlanCanvasProps): ReactElement {
  const { t } = useTranslation('seating');
  const styles = useStyles();
  const deskArea = useRef<View>(null);
  const estimatedWidth = getSceneWidth(useWindowDimensions().width) - 2 * spacing.lg;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const availableWidth = measuredWidth || estimatedWidth;
  const geometry = useMemo(() => computePlanGeometry(plan, availableWidth), [plan, availableWidth]);
  const { width, height, deskWidth, frames } = geometry;

  useImperativeHandle(ref, () => ({
    findPositionAt: ({ x, y }) => {
      const origin = deskArea.current?.getBoundingClientRect();
      return origin && findPositionAt(geometry, { x: x - origin.x, y: y - origin.y });
    },
  }));

  const board = (
    <View style={styles.boardArea}>
      <View style={styles.board}>
        <Text variant="label" color="neutral" align="center">
          {t('board')}
        </Text>
      </View>
    </View>
  );

  return (
    <ScrollView
      horizontal
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <View>
        {!plan.teacherView && board}
        <View ref={deskArea} collapsable={false} style={{ width, height }}>
          {frames.map(({ desk, x, y }) => (
            <View
              key={`${desk.row}/${desk.col}`}
              style={[styles.frame, { left: x, top: y, width: deskWidth }]}
            >
              {renderDesk(desk)}
            </View>
          ))}
        </View>
        {plan.teacherView && board}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ tones }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
  boardArea: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  board: {
    minWidth: '50%',
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: tones.neutral.fill,
  },
  frame: { position: 'absolute', height: DESK_HEIGHT },
}));
