/** Wraps `create` so that it runs once for each `key` object. The value lives as long as the key. */
export function memoizeByIdentity<Key extends object, Value extends object>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();

  return (key) => {
    const value = valuesByKey.get(key) ?? create(key);
    valuesByKey.set(key, value);
    return value;
  };
}
