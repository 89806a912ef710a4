import { createLazyComponent } from '../../components/lazyComponent';
import { ClassesScreen } from '../../screens/classes/ClassesScreen';
import { ClassFormScreen } from '../../screens/classes/ClassFormScreen';
import { ClassScreen } from '../../screens/classes/ClassScreen';
import type { RouteTable } from './routeTable';

export type ClassTab = 'students' | 'timetable' | 'seating' | 'grades' | 'absences' | 'evaluation';

export type ClassParamList = {
  Classes: undefined;
  Class: { classId: string; tab?: ClassTab };
  ClassForm: { classId?: string };
  PasteStudents: { classId: string };
  ImportStudents: { classId?: string };
  ImportGrades: { classId: string };
  ImportTimetable: undefined;
  NewSchoolYear: undefined;
};

const loadImportScreens = (): Promise<typeof import('../../screens/imports')> =>
  import('../../screens/imports');

export const classRoutes: RouteTable<ClassParamList> = {
  Classes: { path: 'classes', component: ClassesScreen },
  Class: { path: 'classes/:classId', component: ClassScreen },
  ClassForm: { path: 'class-form', component: ClassFormScreen },
  NewSchoolYear: {
    path: 'new-school-year',
    component: createLazyComponent(
      () => import('../../screens/classes/NewSchoolYearScreen'),
      'NewSchoolYearScreen',
    ),
  },
  PasteStudents: {
    path: 'classes/:classId/paste',
    component: createLazyComponent(loadImportScreens, 'PasteStudentsScreen'),
  },
  ImportStudents: {
    path: 'import/students',
    component: createLazyComponent(loadImportScreens, 'ImportStudentsScreen'),
  },
  ImportGrades: {
    path: 'classes/:classId/import-grades',
    component: createLazyComponent(loadImportScreens, 'ImportGradesScreen'),
  },
  ImportTimetable: {
    path: 'import/timetable',
    component: createLazyComponent(loadImportScreens, 'ImportTimetableScreen'),
  },
};
