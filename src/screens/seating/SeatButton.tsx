import { memo, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { Icon, Touchable } from '../../components';
import type { Student } from '../../domain/records';
import type { Desk } from '../../domain/records/seatingPlan';
import type { Point } from '../../domain/seating/geometry';
import { useDeskStyles } from './deskStyles';
import { StudentLabel } from './StudentLabel';
import type { DragController } from './useSeatDrag';

/** Every member keeps its identity across renders. */
export interface SeatHandlers {
  dragController: DragController;
  /** `desk` is null in the tray. */
  onPress: (student: Student | undefined, desk: Desk | null) => void;
  onLongPress: (student: Student) => void;
}

interface SeatButtonProps extends SeatHandlers, Partial<Desk> {
  label: string;
  student?: Student;
  state: 'normal' | 'selected' | 'dragged' | 'removed';
}

const DRAG_THRESHOLD = 6;
const SELECTED_ATTRIBUTE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** A desk, or a student in the tray if `row` and `col` are absent. Its student can be dragged. */
export const SeatButton = memo(function SeatButton({
  row,
  col,
  label,
  student,
  state,
  dragController,
  onPress,
  onLongPress,
}: SeatButtonProps): ReactElement {
  const deskStyles = useDeskStyles();
  const view = useRef<View>(null);
  const isDragging = useRef(false);
  const desk = row === undefined || col === undefined ? null : { row, col };
  const isInTray = desk === null;
  const isOccupied = student !== undefined;
  const { pointer } = dragController;

  const startDrag = useLatestCallback((): void => {
    isDragging.current = true;
    if (student && view.current) dragController.startDrag(student, view.current);
  });

  const endDrag = useLatestCallback((point: Point | null): void => {
    // A browser sends a click right after a drag. It must not count as a tap.
    setTimeout(() => {
      isDragging.current = false;
    });
    if (student && view.current) void dragController.endDrag(student, view.current, point);
  });

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .enabled(isOccupied)
      .onStart(({ x, y }) => {
        pointer.set({ x, y });
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ x, y }) => pointer.set({ x, y }))
      .onEnd(({ x, y }, isSuccessful) => scheduleOnRN(endDrag, isSuccessful ? { x, y } : null));
    // A sideways swipe scrolls the tray.
    return isInTray
      ? pan.activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      : pan.minDistance(DRAG_THRESHOLD);
  }, [isOccupied, isInTray, pointer, startDrag, endDrag]);

  return (
    <GestureDetector gesture={gesture} touchAction={isInTray ? 'pan-x' : 'none'}>
      <View ref={view} collapsable={false} style={styles.frame}>
        <Touchable
          aria-label={label}
          {...(isOccupied && { [SELECTED_ATTRIBUTE]: state === 'selected' })}
          onPress={() => !isDragging.current && onPress(student, desk)}
          onLongPress={student && (() => !isDragging.current && onLongPress(student))}
          style={[
            deskStyles.desk,
            student ? deskStyles.occupied : deskStyles.empty,
            state !== 'normal' && deskStyles[state],
          ]}
        >
          {student && <StudentLabel student={student} />}
          {state === 'removed' && <Icon name="add" />}
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
