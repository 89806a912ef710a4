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

export const classRoutes: RouteTable<ClassParamList> = {};
