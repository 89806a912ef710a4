import { absences } from './absences';
import { backup } from './backup';
import { classes } from './classes';
import { common } from './common';
import { evaluation } from './evaluation';
import { grades } from './grades';
import { imports } from './imports';
import { lessons } from './lessons';
import { library } from './library';
import { schools } from './schools';
import { seating } from './seating';
import { session } from './session';
import { settings } from './settings';
import { site } from './site';
import { students } from './students';
import { sync } from './sync';
import { timetable } from './timetable';
import { today } from './today';

export const de = {
  absences,
  backup,
  classes,
  common,
  evaluation,
  grades,
  imports,
  lessons,
  library,
  schools,
  seating,
  session,
  settings,
  site,
  students,
  sync,
  timetable,
  today,
};
