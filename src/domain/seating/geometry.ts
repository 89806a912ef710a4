import type { SeatingPlan } from '../records';
import type { Desk } from '../records/seatingPlan';
import { listGridPositions } from './seats';

export interface Point {
  x: number;
  y: number;
}

export interface DeskFrame extends Point {
  desk: Desk;
}

export interface PlanGeometry {
  width: number;
  height: number;
  deskWidth: number;
  /** One frame per grid position, in reading order on the screen. */
  frames: DeskFrame[];
}

export const DESK_HEIGHT = 64;
const MIN_DESK_WIDTH = 48;
const MAX_DESK_WIDTH = 120;
const COLUMN_GAP = 3;
const ROW_GAP = 8;
const AISLE_TO_DESK_RATIO = 0.25;

/** Fits the plan into `availableWidth`. The result is wider if desks would be too small to tap. */
export function computePlanGeometry(plan: SeatingPlan, availableWidth: number): PlanGeometry {
  const countAislesBefore = (col: number): number =>
    plan.aisles?.filter((aisle) => aisle < col).length ?? 0;
  const lastCol = plan.cols - 1;
  const fittingWidth =
    (availableWidth - lastCol * COLUMN_GAP) /
    (plan.cols + countAislesBefore(lastCol) * AISLE_TO_DESK_RATIO);
  const deskWidth = Math.max(MIN_DESK_WIDTH, Math.min(MAX_DESK_WIDTH, Math.floor(fittingWidth)));
  const getX = (col: number): number =>
    col * (deskWidth + COLUMN_GAP) +
    countAislesBefore(col) * Math.floor(deskWidth * AISLE_TO_DESK_RATIO);
  const getY = (row: number): number => row * (DESK_HEIGHT + ROW_GAP);

  const maxX = getX(lastCol);
  const maxY = getY(plan.rows - 1);
  const frames = listGridPositions(plan).map((desk) => ({
    desk,
    x: getX(desk.col),
    y: getY(desk.row),
  }));
  return {
    width: maxX + deskWidth,
    height: maxY + DESK_HEIGHT,
    deskWidth,
    frames: plan.teacherView
      ? frames.map(({ desk, x, y }) => ({ desk, x: maxX - x, y: maxY - y })).reverse()
      : frames,
  };
}

/** The grid position under `point`. The gaps between adjacent desks belong to the nearer one. */
export function findPositionAt(geometry: PlanGeometry, point: Point): Desk | undefined {
  return geometry.frames.find(
    ({ x, y }) =>
      Math.abs(point.x - (x + geometry.deskWidth / 2)) <= (geometry.deskWidth + COLUMN_GAP) / 2 &&
      Math.abs(point.y - (y + DESK_HEIGHT / 2)) <= (DESK_HEIGHT + ROW_GAP) / 2,
  )?.desk;
}
