import {loadGeography} from '../src/geo/geography';
import {starterSchools} from '../src/features/members/schools/starter-schools';

/** A geography with the starter campuses and no database, for tests and benchmarks. */
export function sampleGeography() {
  const geography = loadGeography();
  geography.setCampuses(
    starterSchools.map(school => ({
      ...school,
      id: `campus:${school.domains[0]}`,
      timeZone: geography.nearestTown(school).timeZone,
    })),
  );
  const find = (typed: string) => {
    const [place] = geography.searchPlaces(typed);
    if (!place) throw new Error(`No place matches "${typed}"`);
    return place;
  };
  return {geography, find};
}
