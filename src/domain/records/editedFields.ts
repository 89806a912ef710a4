/** Returns the `fields` whose values differ from those of `current`. Null equals undefined. */
export function pickEditedFields<T extends object>(
  current: Partial<NoInfer<T>>,
  fields: T,
): Partial<T> {
  const serialize = (value: unknown): string => JSON.stringify(value ?? null);
  const edits = Object.entries(fields).filter(
    ([field, value]) => serialize(value) !== serialize(current[field as keyof T]),
  );
  return Object.fromEntries(edits) as Partial<T>;
}
