import type {LRUCache} from 'lru-cache';

/** Builds a value on first use and keeps it. */
export function once<Value extends object>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

/** The cached value, or else a computed one, which is kept unless it is undefined. */
export function cached<Value extends object, Result extends Value | undefined>(
  cache: LRUCache<string, Value>,
  key: string,
  compute: () => Result,
): Value | Result {
  const known = cache.get(key);
  if (known) return known;
  const value = compute();
  cache.set(key, value);
  return value;
}
