import type { RouteTable } from './routeTable';

export type LessonParamList = {
  Today: { date?: string };
  Lesson: { classId: string; date: string; period: string };
  Week: { date?: string };
  Timetable: undefined;
  BellTimes: undefined;
  SchoolYear: undefined;
};

export const lessonRoutes: RouteTable<LessonParamList> = {};
