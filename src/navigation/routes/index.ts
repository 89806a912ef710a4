import type { TabName } from '../tabs';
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

/** The tab that lies beneath a route when it is opened by its URL. */
export function getParentTab(routeName: string): TabName {
  if (routeName in lessonRoutes || routeName === 'UnexcusedAbsences') return 'Today';
  if (routeName === 'GradeScales') return 'Settings';
  return routeName in settingsRoutes || routeName in schoolRoutes ? 'Settings' : 'Classes';
}
