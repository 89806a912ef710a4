import { useMemo, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import type { Student } from '../../domain/records';
import type { Point } from '../../domain/seating/geometry';

/** Keeps its identity across renders. */
export interface DragController {
  /** The pointer's position relative to the source view. It is written on the UI thread. */
  pointer: SharedValue<Point>;
  startDrag: (student: Student, sourceView: View) => void;
  /** `point` is relative to the source view, or null if the gesture was cancelled. */
  endDrag: (student: Student, sourceView: View, point: Point | null) => Promise<void>;
}

export interface ActiveDrag {
  student: Student;
  /** The position of the source view within the container. */
  origin: Point;
}

/** The point is in window coordinates. */
export function isPointInView({ x, y }: Point, view: View | null): boolean {
  if (!view) return false;
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Tracks a drag within `container`. `onDrop` receives the drop point in window coordinates. */
export function useSeatDrag(
  container: RefObject<View | null>,
  onDrop: (student: Student, point: Point) => Promise<unknown>,
): { controller: DragController; activeDrag: ActiveDrag | null } {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);

  const startDrag = useLatestCallback<DragController['startDrag']>((student, sourceView) => {
    const source = sourceView.getBoundingClientRect();
    const bounds = container.current?.getBoundingClientRect();
    if (bounds)
      setActiveDrag({ student, origin: { x: source.x - bounds.x, y: source.y - bounds.y } });
  });

  const endDrag = useLatestCallback<DragController['endDrag']>(
    async (student, sourceView, point) => {
      const source = sourceView.getBoundingClientRect();
      const dropPoint = point && { x: source.x + point.x, y: source.y + point.y };
      if (dropPoint && isPointInView(dropPoint, container.current))
        await onDrop(student, dropPoint);
      // The next drag may have started while this drop was being stored.
      setActiveDrag((drag) => (drag?.student.id === student.id ? null : drag));
    },
  );

  const controller = useMemo(
    () => ({ pointer, startDrag, endDrag }),
    [pointer, startDrag, endDrag],
  );
  return { controller, activeDrag };
}
