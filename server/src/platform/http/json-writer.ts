const [SIZE_BYTES, STEP] = [4, 8];
const ZERO = '0'.charCodeAt(0);
/** Several times the longest page of rides. Writing past it throws. */
export const MAX_REPLY_BYTES = 2 ** 20;

// One constant buffer, since V8 writes to that fastest.
const written = Buffer.alloc(MAX_REPLY_BYTES);
const target = new DataView(written.buffer);

/** JSON that is ready to be copied into replies: its size, its UTF-8, and zeros up to a whole step. */
export function toFragment(json: string): DataView {
  const size = Buffer.byteLength(json);
  const fragment = new DataView(new ArrayBuffer(SIZE_BYTES + STEP * Math.ceil(size / STEP)));
  fragment.setInt32(0, size, true);
  fragmentText(fragment).write(json);
  return fragment;
}

/** The same memory as the fragment's text. */
export const fragmentText = (fragment: DataView) =>
  Buffer.from(fragment.buffer, SIZE_BYTES, fragment.getInt32(0, true));

/** Joins fragments into one reply at a time, where joining strings would copy each twice. */
export const replyWriter = {
  length: 0,

  /** Gives a copy of what `write` writes. `write` must not await or start another reply. */
  collect(write: () => void): Buffer {
    this.length = 0;
    write();
    return Buffer.from(written.subarray(0, this.length));
  },

  /** Takes a fragment, or memory with one at `start`. */
  put(source: DataView, start = 0) {
    let at = this.length;
    const end = (this.length = (at + source.getInt32(start, true)) | 0);
    const offset = (start + SIZE_BYTES - at) | 0;
    // No eight bytes of UTF-8 read as NaN, so they pass through a float unchanged.
    for (; at < end; at = (at + STEP) | 0) {
      target.setFloat64(at, source.getFloat64((at + offset) | 0, true), true);
    }
    return this;
  },

  /** For JSON that differs in each reply. */
  text(json: string) {
    const end = this.length + Buffer.byteLength(json);
    if (end > MAX_REPLY_BYTES) throw new RangeError('The reply is too long');
    written.write(json, this.length);
    this.length = end;
    return this;
  },

  /** Takes one from 0 to 2³¹ − 1. */
  wholeNumber(value: number) {
    const first = this.length++;
    for (let limit = 10; limit <= value; limit *= 10) this.length++;
    for (let at = this.length - 1, rest = value | 0; at >= first; at--, rest = (rest / 10) | 0) {
      target.setUint8(at, ZERO + (rest % 10));
    }
    return this;
  },
};
