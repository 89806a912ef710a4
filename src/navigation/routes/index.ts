import { classRoutes, type ClassParamList } from './classRoutes';
import { evaluationRoutes, type EvaluationParamList } from './evaluationRoutes';
import { gradeRoutes, type GradeParamList } from './gradeRoutes';
import { lessonRoutes, type LessonParamList } from './lessonRoutes';
import { libraryRoutes, type LibraryParamList } from './libraryRoutes';
import { schoolRoutes, type SchoolParamList } from './schoolRoutes';
import { settingsRoutes, type SettingsParamList } from './settingsRoutes';

export type AppParamList = ClassParamList &
  EvaluationParamList &
  GradeParamList &
  LessonParamList &
  LibraryParamList &
  SchoolParamList &
  SettingsParamList;

export const appRoutes = {
  ...classRoutes,
  ...evaluationRoutes,
  ...gradeRoutes,
  ...lessonRoutes,
  ...libraryRoutes,
  ...schoolRoutes,
  ...settingsRoutes,
};
