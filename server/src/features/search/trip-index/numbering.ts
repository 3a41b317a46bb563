/** Gives keys small numbers to index arrays by, and reuses the numbers of released keys. */
export class Numbering<Key> {
  private readonly numbers = new Map<Key, number>();
  private readonly released: number[] = [];

  find(key: Key): number | undefined {
    return this.numbers.get(key);
  }

  assign(key: Key): number {
    let number = this.numbers.get(key);
    if (number === undefined) {
      number = this.released.pop() ?? this.numbers.size;
      this.numbers.set(key, number);
    }
    return number;
  }

  release(key: Key): void {
    this.released.push(this.numbers.get(key)!);
    this.numbers.delete(key);
  }
}
