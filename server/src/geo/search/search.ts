import type {FoundPlace, Places} from '@carpool/core';
import type {Directory} from '../places/directory';
import {gazetteer} from '../places/place-list';
import {isGeneric, keysOf, keysOfTyped, plainWords, wordsOf} from '../places/spelling';
import {isStateName, stateCalled} from '../places/states';
import {townsForZip} from '../places/zips';
import {isAbroad} from './abroad';
import {BONUS} from './fit';
import {addGuesses, isRoundabout} from './guesses';
import {Matches, type Keep, type Near} from './matches';
import {nameBeforeState, parseQuery, type Name, type Query} from './query';
import {respellings} from './respellings';
import {MAX_RESULTS} from './shortlist';
import {offerTownsOf} from './state-towns';

const ABROAD: Places = {places: [], abroad: true};
const KINDS_OF_TOWN = ['township', 'town', 'boro', 'village', 'city'];
const MAX_ADDRESS_PARTS = 4;
/** "pitsbu" begins a village's name, but is likelier a typo for a city this many times larger. */
const LIKELIER_TYPO = 200;

const isTownName: Keep = ({table}, at, role) => role === 'name' && table.kindAt(at) === 'town';
const WHOLE_TOWN_NAME = {keep: isTownName, wholeOnly: true};

export function searchDirectory(directory: Directory, typed: string, near?: Near): Places {
  return new Search(() => new Matches(directory, near)).run(parseQuery(typed));
}

class Search {
  constructor(private readonly newMatches: () => Matches) {}

  run({zip, whole, ending}: Query): Places {
    const byZip = zip && this.byZip(zip, ending?.kind === 'state' ? ending.name.states : undefined);
    if (byZip && byZip.length > 0) return {places: byZip.places()};
    if (ending?.certain && ending.kind === 'state') return this.answer(ending.name);

    const words = whole.parts.flat();
    const found = this.match(whole);
    const state = stateCalled(words.join(''));
    if (state) {
      const inFull = isStateName(words.join(''));
      offerTownsOf(state, found, inFull ? BONUS.stateByName : BONUS.stateByShortForm);
    }
    const stated =
      found.length === 0 && !ending?.certain && ending?.kind !== 'abroad' && nameBeforeState(whole);
    if (stated) return this.answer(stated);
    if (!ending) {
      return found.length === 0 && isAbroad(words.join('')) ? ABROAD : this.answer(whole, found);
    }

    // The last words may belong to the name, as in "Port Washington", "West Jordan" and "San Ma".
    const {kind, name, certain} = ending;
    if (kind === 'abroad') {
      return found.length > 0 ? this.answer(whole, found) : ABROAD;
    }
    const inState = this.match(name);
    const isState = kind === 'state' || certain;
    if (isState && !found.named && (inState.named || found.length === 0)) {
      return this.answer(name, inState);
    }
    if (found.length === 0 && inState.named) return this.answer(name, inState);
    if (kind === 'state' && inState.named) found.add(name.parts.flat(), {...name, wholeOnly: true});
    return this.answer(whole, found);
  }

  private byZip(zip: string, states: string[] | undefined): Matches {
    const found = this.newMatches();
    for (const at of townsForZip(zip)) {
      if (states?.includes(gazetteer().table.stateAt(at)) ?? true) found.offer(gazetteer(), at, 0);
    }
    return found;
  }

  /** The places that the text names or begins to, with no guesswork. */
  private match({parts, states}: Name): Matches {
    const words = parts.flat();
    const found = this.newMatches().add(words, {
      states,
      keep: states && ((...match) => !isRoundabout(...match)),
    });
    if (found.named) return found;
    if (KINDS_OF_TOWN.includes(plainWords(words).at(-1) ?? '') && words.length > 1) {
      found.add(words.slice(0, -1), {states, ...WHOLE_TOWN_NAME, bonus: BONUS.droppedWord});
    }
    // Across the country, another spelling is too often another town.
    if (states && !found.named) {
      for (const spelling of respellings(words)) found.add(spelling, {states, ...WHOLE_TOWN_NAME});
    }
    if (parts.length < 2 || found.length > 0) return found;

    // "Washington Township, Morris County", and "12 Main St, Ithaca" once its state is known.
    const counties = keysOfTyped(parts.at(-1)!);
    const keep: Keep = ({table}, at) =>
      keysOf(wordsOf(table.countyAt(at))).some(county => counties.includes(county));
    found.add(parts.at(-2)!, {states, keep, wholeOnly: true});
    for (const part of states ? parts.slice(-MAX_ADDRESS_PARTS) : []) {
      if (!found.named && !isGenericName(part)) found.add(part, {states, wholeOnly: true});
    }
    return found;
  }

  private answer(name: Name, found = this.match(name)): Places {
    const words = name.parts.flat();
    const guesses = this.newMatches();
    if (isGenericName(words) && !(name.states && found.named)) {
      const keep: Keep = (_list, _at, role, untyped) => role === 'name' && untyped > 0;
      return together([], guesses.add(words, {states: name.states, keep}).places());
    }
    addGuesses(guesses, found, name);
    const isDoubtful =
      !found.named && !name.states && guesses.leadingSize > found.leadingSize * LIKELIER_TYPO;
    if (!isDoubtful) return together(found.places(), guesses.places());
    const [likeliest, ...others] = guesses.places();
    return together([], [likeliest!, ...found.places(), ...others]);
  }
}

function isGenericName(words: string[]): boolean {
  return words.length === 1 && isGeneric(words[0]!);
}

/** Guesses follow the matches, and the best of them always has a row. */
function together(sure: FoundPlace[], guesses: FoundPlace[]): Places {
  const guessed = [...sure, ...guesses]
    .filter(({id}, at, all) => at >= sure.length && all.findIndex(place => place.id === id) === at)
    .map(place => ({...place, guess: true}));
  const kept = sure.slice(0, MAX_RESULTS - Math.sign(guessed.length));
  return {places: [...kept, ...guessed].slice(0, MAX_RESULTS)};
}
