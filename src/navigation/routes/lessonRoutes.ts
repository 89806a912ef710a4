import { ClassLessonsScreen } from '../../screens/lessons/ClassLessonsScreen';
import { LessonScreen } from '../../screens/lessons/LessonScreen';
import { WeekScreen } from '../../screens/lessons/WeekScreen';
import { SchoolYearScreen } from '../../screens/schoolYear/SchoolYearScreen';
import { BellTimesScreen } from '../../screens/timetable/BellTimesScreen';
import { TimetableScreen } from '../../screens/timetable/TimetableScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import type { RouteTable } from './routeTable';

export type LessonTab = 'attendance' | 'oral' | 'plan';

export type LessonParamList = {
  Today: { date?: string };
  /** `period` is any period of the lesson. */
  Lesson: { classId: string; date: string; period: string; tab?: LessonTab };
  Week: { date?: string };
  ClassLessons: { classId: string };
  Timetable: undefined;
  BellTimes: undefined;
  SchoolYear: undefined;
};

export const lessonRoutes: RouteTable<LessonParamList> = {
  Today: { path: '', component: TodayScreen },
  Lesson: { path: 'lessons/:classId/:date/:period', component: LessonScreen },
  ClassLessons: { path: 'lessons/:classId', component: ClassLessonsScreen },
  Week: { path: 'week', component: WeekScreen },
  SchoolYear: { path: 'school-year', component: SchoolYearScreen },
  Timetable: { path: 'timetable', component: TimetableScreen },
  BellTimes: { path: 'timetable/bell-times', component: BellTimesScreen },
};
