import { addDaysToDate, isInRange } from '../dates';
import type { Lesson, LocalDate, Material } from '../records';
import type { MaterialType } from '../records/material';
import { createSearchMatcher } from '../search';
import { compareText } from '../text';

export interface MaterialFilter {
  query: string;
  type: MaterialType | null;
  /** A material must have all of these. */
  tags: readonly string[];
}

export const EMPTY_FILTER: MaterialFilter = { query: '', type: null, tags: [] };

const PREFETCH_DAY_COUNT = 7;

function compareNewestFirst(a: Material, b: Material): number {
  if (a.createdAt === b.createdAt) return compareText(a.title, b.title);
  return a.createdAt < b.createdAt ? 1 : -1;
}

export function sortMaterials(materials: readonly Material[]): Material[] {
  return [...materials].sort(compareNewestFirst);
}

export function filterMaterials(
  materials: readonly Material[],
  { query, type, tags }: MaterialFilter,
): Material[] {
  const matchesQuery = createSearchMatcher(query);
  return materials.filter(
    (material) =>
      (type === null || material.type === type) &&
      tags.every((tag) => material.tags.includes(tag)) &&
      matchesQuery([material.title, material.url, ...material.tags].join(' ')),
  );
}

export function listTags(materials: readonly Material[]): string[] {
  return [...new Set(materials.flatMap((material) => material.tags))].sort(compareText);
}

export function countLessonsUsing(lessons: readonly Lesson[], materialId: string): number {
  return lessons.filter((lesson) => !lesson.deletedAt && lesson.materialIds.includes(materialId))
    .length;
}

/** The materials of the lessons from `today` to the same weekday of next week, earliest first. */
export function listUpcomingMaterialIds(lessons: readonly Lesson[], today: LocalDate): string[] {
  const range = { from: today, to: addDaysToDate(today, PREFETCH_DAY_COUNT) };
  const upcomingLessons = lessons
    .filter((lesson) => lesson.status !== 'cancelled' && isInRange(lesson.date, range))
    .sort((a, b) => compareText(a.date, b.date));
  return [...new Set(upcomingLessons.flatMap((lesson) => lesson.materialIds))];
}
