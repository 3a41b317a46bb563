const [START, LENGTH, CAPACITY, SPAN] = [0, 1, 2, 3];

/** The same numbers in an array that has a place for `index`. */
export function withRoom<Numbers extends Int32Array | Uint8Array>(numbers: Numbers, index: number) {
  if (index < numbers.length) return numbers;
  const larger = new (numbers.constructor as new (length: number) => Numbers)(2 * index + 64);
  larger.set(numbers);
  return larger;
}

/**
 * Many numbered lists of integers in one array. The collector has nothing to trace and a search
 * follows no pointers. Any change may move any list, and replace `words`.
 */
export class Lists {
  words = new Int32Array(1024);
  /** The same memory as `words`. */
  bytes = new DataView(this.words.buffer);
  /** Kept so that the compiler can't drop the reads of `prefetch`. */
  prefetched = 0;
  private spans: Int32Array = new Int32Array(0);
  private used = 0;

  start(list: number): number {
    return this.spans[list * SPAN + START] ?? 0;
  }

  length(list: number): number {
    return this.spans[list * SPAN + LENGTH] ?? 0;
  }

  /** The index in `words` just past the list. */
  end(list: number): number {
    return this.start(list) + this.length(list);
  }

  /**
   * Reads through lists that are about to be used. With no branch on what it reads, the processor
   * fetches many from memory at once, where the real work would wait for each in turn.
   */
  prefetch(lists: number[]): void {
    const {spans, words} = this;
    let sum = 0;
    for (let at = 0; at < lists.length; at++) sum ^= spans[lists[at]! * SPAN + START]!;
    for (let at = 0; at < lists.length; at++) {
      const start = spans[lists[at]! * SPAN + START]!;
      const quarter = spans[lists[at]! * SPAN + LENGTH]! >> 2;
      sum ^= words[start]! ^ words[start + quarter]!;
      sum ^= words[start + 2 * quarter]! ^ words[start + 3 * quarter]!;
    }
    this.prefetched = sum;
  }

  /** Makes a gap at an offset in a list, and gives the gap's index in `words`. */
  open(list: number, offset: number, count: number): number {
    const span = list * SPAN;
    const spans = (this.spans = withRoom(this.spans, span + SPAN));
    const length = this.length(list);
    if (length + count > spans[span + CAPACITY]!) this.enlarge(list, length + count);
    const start = this.start(list);
    this.words.copyWithin(start + offset + count, start + offset, start + length);
    spans[span + LENGTH] = length + count;
    return start + offset;
  }

  replace(list: number, words: ArrayLike<number>): void {
    this.clear(list);
    const start = this.open(list, 0, words.length);
    this.words.set(words, start);
  }

  remove(list: number, offset: number, count: number): void {
    const start = this.start(list);
    this.words.copyWithin(start + offset, start + offset + count, start + this.length(list));
    this.spans[list * SPAN + LENGTH]! -= count;
  }

  clear(list: number): void {
    if (this.length(list) > 0) this.spans[list * SPAN + LENGTH] = 0;
  }

  /** Takes every list's number, and lays them out in that order. */
  arrange(order: number[]): void {
    this.compact(0, order);
  }

  /** The last list grows where it lies. Any other moves to the end, with room to spare. */
  private enlarge(list: number, needed: number): void {
    const [span, length] = [list * SPAN, this.length(list)];
    if (this.used + needed + length > this.words.length) this.compact(needed + length);
    const start = this.start(list);
    if (start + this.spans[span + CAPACITY]! === this.used) {
      this.spans[span + CAPACITY] = needed;
    } else {
      this.words.copyWithin(this.used, start, start + length);
      this.spans[span + START] = this.used;
      this.spans[span + CAPACITY] = needed + (length >> 1);
    }
    this.used = this.start(list) + this.spans[span + CAPACITY]!;
  }

  /** Packs the lists into a new array, leaving behind the gaps of those that moved or shrank. */
  private compact(spare: number, order?: number[]): void {
    const {spans, words} = this;
    let size = spare;
    for (let span = 0; span + SPAN <= spans.length; span += SPAN) size += spans[span + LENGTH]!;
    // The system commits memory only as it is written, so the unused part costs nothing yet.
    this.words = new Int32Array(3 * size);
    this.bytes = new DataView(this.words.buffer);
    this.used = 0;
    for (const list of order ?? Array(Math.floor(spans.length / SPAN)).keys()) {
      const [span, start, length] = [list * SPAN, this.start(list), this.length(list)];
      if (length > 0) this.words.set(words.subarray(start, start + length), this.used);
      spans[span + START] = this.used;
      spans[span + CAPACITY] = length;
      this.used += length;
    }
  }
}
