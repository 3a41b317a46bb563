import {keysOf, wordsOf} from './spelling';
import {stateCalled, statesBeginning} from './states';

/** One way to understand typed text: a name, perhaps narrowed to some states. */
export interface Reading {
  key: string;
  states?: string[];
  /** The state was only begun, so the last word may just as well belong to the name. */
  guessed?: boolean;
}

/** No name is this long, and the rest of a pasted paragraph is ignored. */
const MAX_QUERY_LENGTH = 100;
const MAX_STATE_WORDS = 3;

export interface Query {
  /** A ZIP code at the end of the text, or the start of one typed alone. */
  zip?: string;
  /** Set when the text is a state and nothing more. */
  state?: string;
  readings: Reading[];
  words: string[];
}

export function parseQuery(typed: string): Query {
  const text = wordsOf(typed.trim().slice(0, MAX_QUERY_LENGTH))
    .join(' ')
    .replace(/ (edu|usa?|united states( of america)?)$/, '')
    .replace(/^(downtown|city of|town of) /, '');
  const zip = /(?:^| )(\d{5})(?: ?\d{1,4})?$|^(\d{2,4})$/.exec(text);
  const words = wordsOf(text.slice(0, zip?.index));
  return {
    zip: zip?.[1] ?? zip?.[2],
    state: stateCalled(words.join('')),
    readings: read(words),
    words,
  };
}

/** Readings of every run of `length` words, for a name with other text around it. */
export const readRuns = (words: string[], length: number): Reading[] =>
  words.slice(length - 1).flatMap((_, from) => read(words.slice(from, from + length)));

function read(words: string[]): Reading[] {
  if (words.length === 0) return [];
  const readings: Reading[] = keysOf(words).map(key => ({key}));
  for (let split = Math.max(1, words.length - MAX_STATE_WORDS); split < words.length; split++) {
    if (words[split - 1] === 'of') continue;
    const tail = words.slice(split).join('');
    const state = stateCalled(tail);
    const states = state ? [state] : statesBeginning(tail);
    if (states.length === 0) continue;
    for (const key of keysOf(words.slice(0, split))) readings.push({key, states, guessed: !state});
  }
  return readings;
}
