import { lazy } from 'react';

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
    component: lazy(async () => ({ default: (await loadViews()).UnexcusedAbsencesScreen })),
  },
  StudentSearch: {
    path: 'search',
    component: lazy(async () => ({ default: (await loadViews()).StudentSearchScreen })),
  },
  ParentsMeeting: {
    path: 'classes/:classId/meeting/:studentId',
    component: lazy(async () => ({ default: (await loadViews()).ParentsMeetingScreen })),
  },
  ConferenceSheet: {
    path: 'classes/:classId/conference',
    component: lazy(async () => ({ default: (await loadViews()).ConferenceSheetScreen })),
  },
};
