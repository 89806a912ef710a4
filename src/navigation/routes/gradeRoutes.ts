import { AssessmentScreen } from '../../screens/grades/assessment/AssessmentScreen';
import { GradeScalesScreen } from '../../screens/grades/settings/GradeScalesScreen';
import { StudentScreen } from '../../screens/student/StudentScreen';
import type { RouteTable } from './routeTable';

export type GradeParamList = {
  Student: { classId: string; studentId: string };
  Assessment: { classId: string; assessmentId: string };
  GradeScales: undefined;
};

export const gradeRoutes: RouteTable<GradeParamList> = {
  Student: { path: 'classes/:classId/students/:studentId', component: StudentScreen },
  Assessment: { path: 'classes/:classId/assessments/:assessmentId', component: AssessmentScreen },
  GradeScales: { path: 'settings/grade-scales', component: GradeScalesScreen },
};
