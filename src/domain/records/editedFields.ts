/** Returns the `fields` whose values differ from those of `current`. Null equals undefined. */
export function pickEditedFields<T extends object>(
  current: Partial<NoInfer<T>>,
  fields: T,
): Partial<T> {
  const serializeValue = (value: unknown): string => JSON.stringify(value ?? null);
  const edits = Object.entries(fields).filter(
    ([field, value]) => serializeValue(value) !== serializeValue(current[field as keyof T]),
  );
  return Object.fromEntries(edits) as Partial<T>;
}

/** The form values that `dirtyFields` flags. Others would overwrite edits synced in the meantime. */
export function pickDirtyFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<string, unknown>>,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => dirtyFields[field]),
  ) as Partial<Values>;
}
