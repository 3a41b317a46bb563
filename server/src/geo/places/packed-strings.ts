const END = '\n';
/** What `codeAt` gives just past a string's last letter. It sorts before every letter. */
export const END_CODE = END.charCodeAt(0);

export const packStrings = (strings: readonly string[]): string =>
  strings.map(text => text.replaceAll(END, ' ') + END).join('');

/** Many short strings kept as one, which takes a quarter of the memory of an array of them. */
export class PackedStrings {
  readonly count: number;
  private readonly starts: Uint32Array;

  constructor(private readonly text: string) {
    const starts = [0];
    for (let end = text.indexOf(END); end >= 0; end = text.indexOf(END, end + 1)) {
      starts.push(end + 1);
    }
    this.starts = new Uint32Array(starts);
    this.count = starts.length - 1;
  }

  get(at: number): string {
    return this.text.slice(this.starts[at], this.starts[at + 1]! - 1);
  }

  lengthOf(at: number): number {
    return this.starts[at + 1]! - this.starts[at]! - 1;
  }

  codeAt(at: number, offset: number): number {
    return this.text.charCodeAt(this.starts[at]! + offset);
  }
}

/** The first position from `low` at which `isBefore` is false, or `high`. */
export function bisect(low: number, high: number, isBefore: (at: number) => boolean): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
