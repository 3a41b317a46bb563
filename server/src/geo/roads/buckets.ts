/** Item numbers grouped by key: key `k` owns `items[start[k]]` up to `items[start[k + 1]]`. */
export interface Buckets {
  start: Uint32Array;
  items: Uint32Array;
}

/** Groups the positions of `keys` by their value, in two flat arrays. */
export function bucketsOf(keys: ArrayLike<number>, keyCount: number): Buckets {
  const start = new Uint32Array(keyCount + 1);
  for (let item = 0; item < keys.length; item++) start[keys[item]! + 1]!++;
  for (let key = 0; key < keyCount; key++) start[key + 1]! += start[key]!;
  const next = start.slice();
  const items = new Uint32Array(keys.length);
  for (let item = 0; item < keys.length; item++) items[next[keys[item]!]!++] = item;
  return {start, items};
}
