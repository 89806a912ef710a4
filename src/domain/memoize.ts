interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns a function that calls `create` once per key and keeps every result in `cache`. */
export function memoize<Key, Value>(
  create: (key: Key) => Value,
  cache: Cache<Key, Value> = new Map<Key, Value>(),
): (key: Key) => Value {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = create(key);
    cache.set(key, value);
    return value;
  };
}

/** Keeps each result only as long as its key, so that locking the app releases derived records. */
export function memoizeWeakly<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(create, new WeakMap<Key, Value>());
}
