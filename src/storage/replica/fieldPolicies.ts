import type { Fields } from './recordState';

/** Grades and typed texts, whose losing values are kept. Other fields are last-write-wins. */
export const CONFLICT_FIELDS: ReadonlySet<string> = new Set([
  'value',
  'points',
  'comment',
  'content',
  'firstName',
  'homework',
  'lastName',
  'name',
  'note',
  'notes',
  'reason',
  'room',
  'subject',
  'text',
  'title',
  'topic',
]);

/** Arrays that merge element by element. Elements are equal if their JSON is. */
export const SET_FIELDS: readonly string[] = ['holidays', 'materialIds', 'tags'];

/** Tables whose records the app shows with their defaults until the first edit stores them. */
export const GENERATED_TABLES: readonly string[] = ['lessons', 'schoolYears'];

/** The parts of a grade, which are always edited together and so win or lose together. */
const GRADE_FIELDS: readonly string[] = ['value', 'points', 'scale'];

/** Returns the fields that merge as a unit with `field`, including `field` itself. */
export function getLinkedFields(field: string): readonly string[] {
  return GRADE_FIELDS.includes(field) ? GRADE_FIELDS : [field];
}

/** Lists the elements of the set fields in `fields` as "field:JSON". */
export function listMembers(fields: Fields): string[] {
  return SET_FIELDS.flatMap((field) => {
    const elements = fields[field];
    return Array.isArray(elements)
      ? elements.map((element) => `${field}:${JSON.stringify(element)}`)
      : [];
  });
}

export function parseMember(member: string): { field: string; element: unknown } {
  const separatorIndex = member.indexOf(':');
  return {
    field: member.slice(0, separatorIndex),
    element: JSON.parse(member.slice(separatorIndex + 1)),
  };
}
