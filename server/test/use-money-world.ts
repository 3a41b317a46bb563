import {afterEach, vi} from 'vitest';
import {checkMoney} from './money-invariants';
import {useWorld} from './use-world';

/** A world whose books are checked after every test. */
export function useMoneyWorld(options?: Parameters<typeof useWorld>[0]) {
  const world = useWorld(options);
  afterEach(async () => {
    vi.restoreAllMocks();
    await checkMoney(world.services.db);
  });
  return world;
}
