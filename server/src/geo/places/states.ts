import {distance} from 'fastest-levenshtein';

/** Each state's name, then any customary short form that names it outright. */
const STATE_NAMES = Object.entries({
  AL: 'alabama',
  AK: 'alaska',
  AZ: 'arizona',
  AR: 'arkansas',
  CA: 'california cali',
  CO: 'colorado',
  CT: 'connecticut',
  DE: 'delaware',
  DC: 'districtofcolumbia',
  FL: 'florida fla',
  GA: 'georgia',
  HI: 'hawaii',
  ID: 'idaho',
  IL: 'illinois',
  IN: 'indiana',
  IA: 'iowa',
  KS: 'kansas',
  KY: 'kentucky',
  LA: 'louisiana',
  ME: 'maine',
  MD: 'maryland',
  MA: 'massachusetts',
  MI: 'michigan',
  MN: 'minnesota',
  MS: 'mississippi',
  MO: 'missouri',
  MT: 'montana',
  NE: 'nebraska',
  NV: 'nevada',
  NH: 'newhampshire',
  NJ: 'newjersey',
  NM: 'newmexico nmex',
  NY: 'newyork',
  NC: 'northcarolina ncarolina',
  ND: 'northdakota ndakota',
  OH: 'ohio',
  OK: 'oklahoma',
  OR: 'oregon',
  PA: 'pennsylvania',
  RI: 'rhodeisland',
  SC: 'southcarolina scarolina',
  SD: 'southdakota sdakota',
  TN: 'tennessee',
  TX: 'texas',
  UT: 'utah',
  VT: 'vermont',
  VA: 'virginia',
  WA: 'washington',
  WV: 'westvirginia wvirginia wva',
  WI: 'wisconsin',
  WY: 'wyoming',
}).map(([code, names]) => ({code, names: names.split(' ')}));

export const STATE_CODES = STATE_NAMES.map(({code}) => code);

/** The state with exactly this code or name, given in lower case without spaces. */
export const stateCalled = (text: string): string | undefined =>
  STATE_NAMES.find(({code, names}) => code === text.toUpperCase() || names.includes(text))?.code;

/** The states that someone who has typed this much could mean: "mass", "calif", "new". */
export const statesBeginning = (text: string): string[] =>
  STATE_NAMES.filter(
    ({code, names}) =>
      code.startsWith(text.toUpperCase()) || names.some(name => name.startsWith(text)),
  ).map(({code}) => code);

/** In shorter text, one wrong letter could as well be another word. */
const MIN_MISSPELT_LENGTH = 7;

/** The state whose name is one letter away: "massachusets", "conneticut". */
export const stateNearly = (text: string): string | undefined =>
  text.length < MIN_MISSPELT_LENGTH
    ? undefined
    : STATE_NAMES.find(({names}) => distance(names[0]!, text) === 1)?.code;
