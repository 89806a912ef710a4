import type { GradeScale } from '../../src/domain/records';
import type { TOPICS } from './texts';

export interface SampleCourse {
  name: string;
  subject: keyof typeof TOPICS;
  gradeScale: GradeScale;
  room: string;
  /** The periods of each ISO weekday that has lessons. */
  periods: Record<number, number[]>;
}

export const SAMPLE_COURSES: readonly SampleCourse[] = [
  {
    name: '7b',
    subject: 'Maths',
    gradeScale: '1-6',
    room: '104',
    periods: { 1: [1, 2], 3: [1], 5: [3] },
  },
  {
    name: '5a',
    subject: 'Maths',
    gradeScale: '1-6',
    room: '012',
    periods: { 2: [1], 3: [2], 4: [1, 2] },
  },
  {
    name: '9c',
    subject: 'Maths',
    gradeScale: '1-6',
    room: '208',
    periods: { 1: [3], 2: [2], 5: [4] },
  },
  {
    name: 'Q1',
    subject: 'Maths',
    gradeScale: '15-0',
    room: '301',
    periods: { 2: [3, 4], 5: [1, 2] },
  },
  { name: '7a', subject: 'Physics', gradeScale: '1-6', room: 'P1', periods: { 1: [4], 4: [3] } },
  { name: '8b', subject: 'Physics', gradeScale: '1-6', room: 'P1', periods: { 3: [3, 4] } },
  { name: '10a', subject: 'Physics', gradeScale: '1-6', room: 'P2', periods: { 2: [6], 4: [4] } },
  { name: 'Q2', subject: 'Physics', gradeScale: '15-0', room: 'P2', periods: { 1: [6], 3: [6] } },
  { name: '8d', subject: 'Computing', gradeScale: '1-6', room: 'IT1', periods: { 4: [5, 6] } },
  { name: '10b', subject: 'Computing', gradeScale: 'percent', room: 'IT1', periods: { 5: [5, 6] } },
];
