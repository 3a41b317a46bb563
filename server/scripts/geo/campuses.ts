import {groupBy} from '@carpool/core';
import {campusRecord} from '../../src/geo/places/campus-record';
import type {PlaceRecord} from '../../src/geo/places/listing';
import {placeOf} from './main-places';
import {colleges} from './sources';

type College = (typeof colleges)[number];

/** A campus ranks lower here than it does once its students can sign up, and a branch lower still. */
const SHARE = {main: 0.6, branch: 0.25};
/** Colleges list their other names in one cell, each in its own way. */
const BETWEEN_ALIASES = /\s*[|;,/]\s*|\s{2,}| or /;
/** Main campuses whose names are no plainer than their branches'. */
const MAIN_SITE =
  /Main Campus|Campus Immersion|-(New Brunswick|Pittsburgh Campus|Seattle Campus|College Station|Fort Collins|Bloomington|Twin Cities|Columbia|Providence|Daytona Beach)$/;

/** Of the campuses on one domain, the one that the others' names begin with, or that is marked. */
const mainOf = (group: College[]) =>
  group.find(({name}) => MAIN_SITE.test(name)) ??
  group.find(
    ({name}) => group.filter(other => other.name.startsWith(name)).length * 2 > group.length,
  );

/** Every campus in the federal list, whether or not it participates. */
export function campusRecords(isAirportCode: (text: string) => boolean): PlaceRecord[] {
  return groupBy(colleges, ({webDomain, unitid}) => webDomain || unitid).flatMap(group => {
    const main = mainOf(group);
    return group.map(college => {
      const record = recordOf(college, isAirportCode);
      if (college === main) return {...record, size: record.size * SHARE.main};
      // The names that it shares with its system, such as "Pitt", mean another campus first.
      const {aliases = [], labels = [], weakAliases = [], ...branch} = record;
      const size = record.size * SHARE[main ? 'branch' : 'main'];
      return {...branch, size, weakAliases: [...aliases, ...labels, ...weakAliases]};
    });
  });
}

function recordOf(college: College, isAirportCode: (text: string) => boolean): PlaceRecord {
  const {unitid, name, state, lat, lng, webDomain, aliases} = college;
  const place = placeOf(`campus:ipeds-${unitid}`, name, state, {lat: +lat, lng: +lng});
  const domains = webDomain ? [webDomain] : [];
  const record = campusRecord({...place, aliases: [], domains}, isAirportCode);
  const shown = name.replace(/^The |\W+Main Campus$/g, '');
  const {shortName, ...named} = {...record.place, name: shown};
  return {
    ...record,
    place: shortName === shown ? named : {...named, shortName},
    aliases: [...(record.aliases ?? []), ...(shown === name ? [] : [name])],
    weakAliases: aliases.split(BETWEEN_ALIASES).filter(alias => !isAirportCode(alias)),
  };
}
