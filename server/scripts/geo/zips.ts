import {groupBy} from '@carpool/core';
import type {PlaceRecord} from '../../src/geo/places/listing';
import {STATE_CODES} from '../../src/geo/places/states';
import type {ZipsFile} from '../../src/geo/places/zips';
import {straightMiles} from '../../src/geo/roads/distance';
import {PointIndex} from '../../src/geo/roads/point-index';
import {nameKey, ZIP_TOWN_MILES} from './main-places';
import {zipCodes} from './sources';

/** Each ZIP code goes to the town it is named for, and to the nearest main town if that is minor. */
export function zipTable(places: PlaceRecord[], mainTownCount: number): ZipsFile {
  const index = new PointIndex(mainTownCount, at => places[at]!.place);
  const names = places.flatMap(({place, aliases = []}, at) =>
    (place.kind === 'town' ? [place.name.replace(/ \(.*/, ''), ...aliases] : []).map(name => ({
      key: nameKey(name, place.state),
      place,
      at,
    })),
  );
  const byName = new Map(groupBy(names, ({key}) => key).map(group => [group[0]!.key, group]));

  return zipCodes
    .filter(({state}) => STATE_CODES.includes(state))
    .sort((a, b) => a.zip - b.zip)
    .map(zip => {
      const named = (byName.get(nameKey(zip.town, zip.state)) ?? [])
        .map(({place, at}) => ({at, miles: straightMiles(zip, place)}))
        .filter(({miles}) => miles <= ZIP_TOWN_MILES)
        .sort((a, b) => a.miles - b.miles);
      const main = named.find(({at}) => at < mainTownCount);
      if (main) return [zip.zip, main.at];
      const inState = index
        .within(zip, ZIP_TOWN_MILES)
        .find(({at}) => places[at]!.place.state === zip.state);
      const nearest = (inState ?? index.nearest(zip)).at;
      return named[0] ? [zip.zip, nearest, named[0].at] : [zip.zip, nearest];
    });
}
