import {distance} from 'fastest-levenshtein';
import {once} from '../loading/cache';
import {wordsOf} from '../places/spelling';

/** Provinces, states abroad and short forms of countries, none of which is a US state's. */
const REGIONS = `
  ontario ont on quebec que qc pq britishcolumbia bc alberta alta ab manitoba man mb saskatchewan
  sask sk novascotia ns newbrunswick nb newfoundland newfoundlandandlabrador nl princeedwardisland
  pei yukon can england eng scotland wales northernireland uk greatbritain holland czechrepublic
  turkey korea ivorycoast africa europe dr gu congo hongkong uae pr usvi virginislands
  newsouthwales nsw queensland qld victoria vic tasmania aus nz`;

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const names = once(() => {
  const countries = new Intl.DisplayNames('en', {type: 'region', fallback: 'none'});
  const codes = LETTERS.flatMap(first => LETTERS.map(second => first + second));
  const named = codes
    .filter(code => code !== 'US')
    .flatMap(code => countries.of(code) ?? [])
    // "St. Kitts & Nevis" is also Saint Kitts and Nevis, and St. Kitts.
    .flatMap(name => [name, name.replace('&', 'and'), name.replace(/ [&(].*/, '')])
    .flatMap(name => [name, name.replace('St.', 'Saint')]);
  return new Set([...named.map(name => wordsOf(name).join('')), ...wordsOf(REGIONS)]);
});

/** Whether text, in lower case without spaces, names a country or a part of one beyond the states. */
export const isAbroad = (text: string): boolean => names().has(text.replace(/^the/, ''));

/** Shorter names are one letter from too many towns'. */
const MIN_MISSPELT_LENGTH = 8;

/** The same, with one letter wrong: "venezuala", "austrailia". */
export const isNearlyAbroad = (text: string): boolean =>
  text.length >= MIN_MISSPELT_LENGTH &&
  [...names()].some(name => name[0] === text[0] && distance(name, text) === 1);
