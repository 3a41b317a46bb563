import {hash} from 'node:crypto';

/** Chance that repeats for a seed. */
export function createDice(seed: number) {
  let rolls = 0;
  const roll = () => hash('md5', `${seed}:${rolls++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(roll() * (most - least + 1));
  return {
    between,
    chance: (probability: number) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}

export type Dice = ReturnType<typeof createDice>;
