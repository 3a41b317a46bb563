import type {Directory} from '../places/directory';
import type {Role} from '../places/name-keys';
import type {PlaceList} from '../places/place-list';
import {keysOf, keysOfTyped} from '../places/spelling';
import type {Point} from '../roads/distance';
import {BONUS, fitOf, identifies, minorBonus} from './fit';
import {Shortlist} from './shortlist';

/** Fewer letters than this begin too many main places for a minor one to get a row. */
const MIN_MINOR_LETTERS = 3;

/** Where the student is. With an id, it is her campus. */
export type Near = Point & {id?: string};

export type Keep = (list: PlaceList, at: number, role: Role, untyped: number) => boolean;

interface MatchRules {
  states?: string[];
  /** Added to every fit. */
  bonus?: number;
  typos?: number;
  wholeOnly?: boolean;
  keep?: Keep;
}

/** A shortlist of the places whose names match some words. */
export class Matches extends Shortlist {
  /** Some place's whole name has been typed. */
  named = false;
  private readonly ownCampus: number | undefined;

  constructor(
    private readonly directory: Directory,
    near: Near | undefined,
  ) {
    super(near);
    this.ownCampus = near?.id === undefined ? undefined : directory.schools.positionOf(near.id);
  }

  add(words: string[], rules: MatchRules = {}): this {
    const {states, bonus = 0, typos = 0, wholeOnly = false, keep} = rules;
    // Each typo multiplies the work, so fewer readings of the words are tried.
    const keys = typos === 0 ? keysOfTyped(words) : keysOf(words).slice(0, typos === 1 ? 2 : 1);
    for (const key of keys) {
      const mainOnly = !states && key.length < MIN_MINOR_LETTERS;
      for (const list of this.directory.lists) {
        list.names().eachMatch({key, typos, wholeOnly}, (at, role, keyLength, untyped) => {
          if (mainOnly && untyped > 0 && at >= list.listings.length) return;
          if (states && !states.includes(list.table.stateAt(at))) return;
          if (keep && !keep(list, at, role, untyped)) return;
          const fit = bonus + fitOf(role, keyLength, untyped);
          if (untyped > 0) return this.offerBegun(list, at, role, fit, untyped * 2 > keyLength);
          const isMinor = !states && at >= list.listings.length;
          const doubt = isMinor ? minorBonus(list.table.kindAt(at) === 'town', keyLength) : 0;
          this.offerWhole(list, at, role, fit + doubt, states !== undefined);
        });
      }
    }
    return this;
  }

  private offerBegun(list: PlaceList, at: number, role: Role, fit: number, justBegun: boolean) {
    // "grand" is not yet New York's Grand Central, nor "berg" Bergen County.
    const roundabout = role === 'county' || (role === 'alias' && list.table.kindAt(at) === 'town');
    if (justBegun && roundabout) return;
    this.offerOnce(list, at, at < list.listings.length ? fit : fit + BONUS.minorBegun, 0);
  }

  private offerWhole(list: PlaceList, at: number, role: Role, fit: number, inState: boolean) {
    this.named ||= identifies(role);
    const kind = list.table.kindAt(at);
    if (kind === 'town' && inState && identifies(role)) fit += BONUS.townInState;
    if (kind === 'campus' && role === 'name') fit += BONUS.campusByName;
    const isShared = identifies(role) && role !== 'core' && role !== 'wordLabel';
    this.offerOnce(list, at, fit, isShared ? BONUS.ownCampus : 0);
  }

  /** A campus that is both in the gazetteer and a participating school is listed as the school. */
  private offerOnce(list: PlaceList, at: number, fit: number, ifOwn: number) {
    const {schools, twins} = this.directory;
    const isCampus = list.table.kindAt(at) === 'campus';
    const school = list === schools ? at : isCampus ? twins().get(at) : undefined;
    if (school === undefined) this.offer(list, at, fit);
    else this.offer(schools, school, school === this.ownCampus ? fit + ifOwn : fit);
  }
}
