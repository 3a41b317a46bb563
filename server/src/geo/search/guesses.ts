import {isGeneric, plainWords} from '../places/spelling';
import {stateNearly} from '../places/states';
import {BONUS} from './fit';
import type {Keep, Matches} from './matches';
import type {Name} from './query';
import {MAX_RESULTS} from './shortlist';
import {offerTownsOf} from './state-towns';

// Text lengths that allow typos. Shorter text is a typo away from too many names, and no name is longer.
const ONE_TYPO_LENGTH = 4;
const TWO_TYPO_LENGTH = 8;
const MAX_TYPO_LENGTH = 40;
/** A city this large is offered beside a smaller place that is spelt exactly as typed. */
const WELL_KNOWN_SIZE = 50_000;
/** A shorter name found among other words is likely to be chance. */
const MIN_RUN_LENGTH = 3;
const MAX_RUN_WORDS = 5;
/** An address ends with its town, so only the last words are read. */
const MAX_ADDRESS_WORDS = 10;

const DIRECTIONS = ['north', 'south', 'east', 'west', 'new'];

/** "Holland, PA" may not mean New Holland, nor "Kent, MD" a town in Kent County. */
export const isRoundabout: Keep = ({table}, at, role) =>
  (role === 'part' || role === 'bareCounty') && table.kindAt(at) === 'town';

/** One word in common, as "Times Square" has with Logan Square, is no likeness. */
const isOwnName: Keep = (_list, _at, role) =>
  !['part', 'initials', 'weakAlias', 'bareCounty'].includes(role);

const namesNothing = (word: string) => isGeneric(word) || DIRECTIONS.includes(word);

/** Fills `guesses` with what else the text may mean. The looser kinds come only when all else fails. */
export function addGuesses(guesses: Matches, found: Matches, {parts, states}: Name): void {
  const words = parts.flat();
  const {length} = words.join('');
  // Short text that begins a name is no typo: "bing" is not King.
  const mayHaveTypo =
    length >= ONE_TYPO_LENGTH + Math.sign(found.length) && length <= MAX_TYPO_LENGTH;
  if (found.named || found.length === MAX_RESULTS) {
    if (!mayHaveTypo || states) return;
    const least = Math.max(WELL_KNOWN_SIZE, 2 * found.leadingSize);
    guesses.add(words, {
      typos: 1,
      wholeOnly: true,
      keep: ({table}, at, role) => role === 'name' && table.sizes[at]! >= least,
    });
    return;
  }

  if (states)
    guesses.add(words, {states, keep: isRoundabout, wholeOnly: true, bonus: BONUS.roundabout});
  if (mayHaveTypo) guesses.add(words, {states, keep: isOwnName, typos: 1});
  const misspeltState = states ? undefined : stateNearly(words.join(''));
  if (misspeltState) offerTownsOf(misspeltState, guesses, 1);
  if (found.length + guesses.length > 0) return;
  if (mayHaveTypo && length >= TWO_TYPO_LENGTH)
    guesses.add(words, {states, keep: isOwnName, typos: 2, wholeOnly: true});
  if (guesses.length > 0) return;
  // Without a state, a later part is more often a region abroad than the end of an address.
  const isAddress = states || /^\d/.test(words[0] ?? '') || parts.length === 1;
  const read = isAddress ? words : (parts[0] ?? []);
  addLongestRuns(guesses, read.slice(-MAX_ADDRESS_WORDS), states);
}

/** The longest runs of words that are whole names, for a name with other text around it. */
function addLongestRuns(guesses: Matches, words: string[], states: string[] | undefined): void {
  const longest = Math.min(MAX_RUN_WORDS, words.length);
  for (let length = longest; length > 0 && guesses.length === 0; length--) {
    for (let from = 0; from + length <= words.length; from++) {
      const run = words.slice(from, from + length);
      if (run.join('').length < MIN_RUN_LENGTH || plainWords(run).every(namesNothing)) continue;
      guesses.add(run, {states, keep: isOwnName, wholeOnly: true});
    }
  }
}
