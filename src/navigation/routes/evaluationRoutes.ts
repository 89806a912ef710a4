import { UnexcusedAbsencesScreen } from '../../screens/absences/UnexcusedAbsencesScreen';
import { ConferenceSheetScreen } from '../../screens/evaluation/ConferenceSheetScreen';
import { ParentsMeetingScreen } from '../../screens/evaluation/ParentsMeetingScreen';
import { StudentSearchScreen } from '../../screens/evaluation/StudentSearchScreen';
import type { RouteTable } from './routeTable';

export type EvaluationParamList = {
  UnexcusedAbsences: undefined;
  StudentSearch: undefined;
  ParentsMeeting: { classId: string; studentId: string };
  ConferenceSheet: { classId: string };
};

export const evaluationRoutes: RouteTable<EvaluationParamList> = {
  UnexcusedAbsences: { path: 'unexcused', component: UnexcusedAbsencesScreen },
  StudentSearch: { path: 'search', component: StudentSearchScreen },
  ParentsMeeting: { path: 'classes/:classId/meeting/:studentId', component: ParentsMeetingScreen },
  ConferenceSheet: { path: 'classes/:classId/conference', component: ConferenceSheetScreen },
};
