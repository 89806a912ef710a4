import type { FieldsOf } from './records';
import { compareText } from './text';

type ClassName = Pick<FieldsOf<'classes'>, 'name' | 'subject'>;

/** "7b Maths". A subject that already ends the name is not repeated. */
export function formatClassName({ name, subject }: ClassName): string {
  const endsWithSubject = ` ${name}`.toLowerCase().endsWith(` ${subject}`.toLowerCase());
  return endsWithSubject ? name : `${name} ${subject}`.trim();
}

export function compareClasses(a: ClassName, b: ClassName): number {
  return compareText(a.name, b.name) || compareText(a.subject, b.subject);
}
