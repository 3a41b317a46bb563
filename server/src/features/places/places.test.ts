import {expect, it, vi} from 'vitest';
import {useWorld} from '../../../test/use-world';

const world = useWorld();

it("finds a campus by its school's e-mail domain", () => {
  const [first] = world.services.geography.searchPlaces('utexas');
  expect(first.name).toBe('University of Texas at Austin');
});

it('builds its indexes as the server starts listening', async () => {
  const warming = vi.spyOn(world.services.geography, 'warmUp');
  await world.listen();
  await vi.waitFor(() => expect(warming).toHaveBeenCalledOnce());
});
