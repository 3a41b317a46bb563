import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startPostgres} from './postgres';
import {createWorld, TEST_START, type World} from './world';

/**
 * One server for a test file, filled in before its tests run; each test starts at TEST_START.
 * Races need `postgres`, in a file named `*.pg.test.ts`: the embedded database runs one query at a time.
 */
export function useWorld({
  postgres = false,
  webRoot,
}: {postgres?: boolean; webRoot?: string} = {}): World & {databaseUrl?: string} {
  const world = {} as World;
  let server: Awaited<ReturnType<typeof startPostgres>> | undefined;
  beforeAll(async () => {
    server = postgres ? await startPostgres() : undefined;
    const databaseUrl = await server?.createDatabase();
    Object.assign(world, await createWorld({databaseUrl, webRoot}), {databaseUrl});
  });
  beforeEach(() => world.clock.set(TEST_START));
  afterAll(async () => {
    await world.close?.();
    server?.remove();
  });
  return world;
}
