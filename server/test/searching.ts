import type {SearchResults} from '@carpool/core';
import type {Student, World} from './world';

type Parameters = Record<string, string | number | boolean | undefined>;

export function searchUrl(parameters: Parameters): string {
  const given = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `/trips?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`;
}

/** Searches between places as they would be typed. */
export const searchAs = (
  world: World,
  rider: Student,
  from: string,
  to: string,
  rest: Parameters,
) =>
  world.succeeded(
    rider.get<SearchResults>(
      searchUrl({origin: world.place(from).id, dest: world.place(to).id, ...rest}),
    ),
  );
