import { createLazyComponent } from '../../components/lazyComponent';
import { LessonScreen } from '../../screens/lessons/LessonScreen';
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
  ClassLessons: {
    path: 'lessons/:classId',
    component: createLazyComponent(
      () => import('../../screens/lessons/ClassLessonsScreen'),
      'ClassLessonsScreen',
    ),
  },
  Week: {
    path: 'week',
    component: createLazyComponent(() => import('../../screens/lessons/WeekScreen'), 'WeekScreen'),
  },
  SchoolYear: {
    path: 'school-year',
    component: createLazyComponent(
      () => import('../../screens/schoolYear/SchoolYearScreen'),
      'SchoolYearScreen',
    ),
  },
  Timetable: { path: 'timetable', component: TimetableScreen },
  BellTimes: {
    path: 'timetable/bell-times',
    component: createLazyComponent(
      () => import('../../screens/timetable/BellTimesScreen'),
      'BellTimesScreen',
    ),
  },
};
