import type {Geography} from '../../geo/geography';
import {schoolEntrySchema, type TypedSchool} from './school-entry';

/** About 200 miles: catches a lost minus sign or swapped columns, and allows remote Alaska. */
const MAX_DEGREES_FROM_A_TOWN = 3;

export const nameKey = ({name, state}: {name: string; state: string}) =>
  `${name.toLowerCase()} ${state}`;

export const siteKey = (school: {name: string; state: string; lat: number; lng: number}) =>
  `${nameKey(school)} ${school.lat.toFixed(3)} ${school.lng.toFixed(3)}`;

/** Gives every school with its time zone, or throws one error that names every bad row. */
export function checkSchools(geography: Geography, typed: TypedSchool[]) {
  const problems: string[] = [];
  const labelsBySite = new Map<string, string>();
  const schools = typed.flatMap(({label, cells}) => {
    const refuse = (problem: string) => {
      problems.push(`${label} (${cells.name?.trim() || 'no name'}): ${problem}`);
      return [];
    };
    const {data: school, error} = schoolEntrySchema.safeParse(cells);
    if (!school) return refuse(error.issues.map(({message}) => message).join('; '));
    const town = geography.nearestTown(school);
    if (Math.hypot(town.lat - school.lat, town.lng - school.lng) > MAX_DEGREES_FROM_A_TOWN) {
      const hint = school.lng > 0 ? '; US longitudes are negative' : '';
      return refuse(`${school.lat}, ${school.lng} is far from any town that Carpool knows${hint}`);
    }
    const earlier = labelsBySite.get(siteKey(school));
    if (earlier) return refuse(`repeats ${earlier.toLowerCase()}; list its domains in one cell`);
    labelsBySite.set(siteKey(school), label);
    return [{...school, timeZone: town.timeZone}];
  });
  if (problems.length > 0) throw new Error([...problems, 'Nothing was saved.'].join('\n'));
  return schools;
}

export type CheckedSchool = ReturnType<typeof checkSchools>[number];
