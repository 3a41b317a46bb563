import {wordsOf} from '../places/spelling';
import {stateCalled, stateNearly, statesBeginning} from '../places/states';
import {isAbroad, isNearlyAbroad} from './abroad';

/** The name of a place, as far as it was typed. */
export interface Name {
  /** The words of each part between commas: an address has several. */
  parts: string[][];
  /** The places that it may mean are in these states. */
  states?: string[];
}

/** What the last words may be, apart from more of the name. */
export interface Ending {
  kind: 'state' | 'begunState' | 'abroad';
  /** The text before the ending. */
  name: Name;
  /** A comma sets the ending apart, so it is no part of the name. */
  certain: boolean;
}

export interface Query {
  /** A ZIP code at the end of the text, or the start of one typed alone. */
  zip?: string;
  whole: Name;
  ending?: Ending;
}

/** No name is this long, and the rest of a pasted paragraph is ignored. */
const MAX_LENGTH = 100;
const MAX_ENDING_WORDS = 3;

export function parseQuery(typed: string): Query {
  // One character can stand for eighteen, so the text is cut again once it is written out.
  const written = typed.trim().slice(0, MAX_LENGTH).normalize('NFKD').slice(0, MAX_LENGTH);
  const text = written
    .split(/[,;/()]/)
    .map(part => wordsOf(part).join(' '))
    .filter(Boolean)
    .join(',')
    .replace(/[ ,](edu|usa?|united states( of america)?)$/, '')
    .replace(/\bcharter (?=township|twp)/, '')
    .replace(/^(downtown|(city|town|township|village|borough) of) /, '');
  const zip = /(?:^|[ ,])(\d{5})(?: ?\d{1,4})?$|^(\d{2,4})$/.exec(text);
  const parts = text
    .slice(0, zip?.index)
    .split(',')
    .filter(Boolean)
    .map(part => part.split(' '));
  return {zip: zip?.[1] ?? zip?.[2], whole: {parts}, ending: endingOf(parts)};
}

function endingOf(parts: string[][]): Ending | undefined {
  const last = parts.at(-1) ?? [];
  if (parts.length === 1 && stateCalled(last.join(''))) return undefined;
  const splits: {before: string[][]; text: string; certain: boolean}[] = [];
  for (let at = Math.max(0, last.length - MAX_ENDING_WORDS); at < last.length; at++) {
    const before = [...parts.slice(0, -1), last.slice(0, at)].filter(part => part.length > 0);
    if (before.length === 0 || last[at - 1] === 'of') continue;
    splits.push({before, text: last.slice(at).join(''), certain: at === 0});
  }

  const readings: [Ending['kind'], (text: string) => string[] | undefined][] = [
    ['state', text => listOf(stateCalled(text))],
    ['abroad', text => (isAbroad(text) ? [] : undefined)],
    ['begunState', text => listOf(...statesBeginning(text))],
    ['state', text => listOf(stateNearly(text))],
    ['abroad', text => (isNearlyAbroad(text) ? [] : undefined)],
  ];
  for (const [kind, statesFor] of readings) {
    for (const {before, text, certain} of splits) {
      const states = statesFor(text);
      if (states) return {kind, certain, name: {parts: before, states}};
    }
  }
  return undefined;
}

/** "Northport, N.Y. Northport High": a state that other text follows, as in a pasted line. */
export function nameBeforeState({parts: [first, second = []]}: Name): Name | undefined {
  for (let length = Math.min(MAX_ENDING_WORDS, second.length); length > 0; length--) {
    const states = listOf(stateCalled(second.slice(0, length).join('')));
    if (states) return {parts: [first!], states};
  }
  return undefined;
}

const listOf = (...states: (string | undefined)[]) =>
  states[0] === undefined ? undefined : (states as string[]);
