import type { RouteTable } from './routeTable';

export type GradeParamList = {
  Student: { classId: string; studentId: string };
  Assessment: { classId: string; assessmentId: string };
  GradeScales: undefined;
};

export const gradeRoutes: RouteTable<GradeParamList> = {};
