import {expect, test} from 'vitest';
import {simulate} from '../../../../test/simulation/simulate';
import {useWorld} from '../../../../test/use-world';

const world = useWorld({postgres: true});

test('every money rule holds through a run of random steps', async () => {
  const tally = await simulate(world, {steps: 600, seed: 1});
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'book: done',
      'book: crashed',
      'cancel: done',
      'code: done',
      'remove: done',
      'changeTrip: done',
    ]),
  );
}, 120_000);
