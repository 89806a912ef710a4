import { createLazyComponent } from '../../components/lazyComponent';
import type { RouteTable } from './routeTable';

export type EvaluationParamList = {
  UnexcusedAbsences: undefined;
  StudentSearch: undefined;
  ParentsMeeting: { classId: string; studentId: string };
  ConferenceSheet: { classId: string };
};

const loadViews = () => import('../../screens/evaluation/lazyViews');

export const evaluationRoutes: RouteTable<EvaluationParamList> = {
  UnexcusedAbsences: {
    path: 'unexcused',
    component: createLazyComponent(loadViews, 'UnexcusedAbsencesScreen'),
  },
  StudentSearch: {
    path: 'search',
    component: createLazyComponent(loadViews, 'StudentSearchScreen'),
  },
  ParentsMeeting: {
    path: 'classes/:classId/meeting/:studentId',
    component: createLazyComponent(loadViews, 'ParentsMeetingScreen'),
  },
  ConferenceSheet: {
    path: 'classes/:classId/conference',
    component: createLazyComponent(loadViews, 'ConferenceSheetScreen'),
  },
};
