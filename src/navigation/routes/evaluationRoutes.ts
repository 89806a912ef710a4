import type { RouteTable } from './routeTable';

export type EvaluationParamList = {
  UnexcusedAbsences: undefined;
  StudentSearch: undefined;
  ParentsMeeting: { classId: string; studentId: string };
};

export const evaluationRoutes: RouteTable<EvaluationParamList> = {};
