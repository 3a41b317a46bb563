/** Keeps the first few items of an order, without sorting the rest. */
export class Shortlist<Item> {
  readonly items: Item[] = [];

  constructor(
    private readonly size: number,
    private readonly precedes: (one: Item, other: Item) => boolean,
  ) {}

  /** Once the list is full, the item that a newcomer has to precede. */
  get cutoff(): Item | undefined {
    return this.items.length === this.size ? this.items[this.size - 1] : undefined;
  }

  offer(item: Item): void {
    const {items, cutoff} = this;
    if (cutoff !== undefined && !this.precedes(item, cutoff)) return;
    let at = Math.min(items.length, this.size - 1);
    for (; at > 0 && this.precedes(item, items[at - 1]!); at--) items[at] = items[at - 1]!;
    items[at] = item;
  }
}
