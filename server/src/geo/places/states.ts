import {distance} from 'fastest-levenshtein';

/** Each state's name, then its customary short forms, such as newspapers use. */
const STATE_NAMES = Object.entries({
  AL: 'alabama ala',
  AK: 'alaska alas',
  AZ: 'arizona ariz',
  AR: 'arkansas ark',
  CA: 'california calif cali',
  CO: 'colorado colo',
  CT: 'connecticut conn',
  DE: 'delaware del',
  DC: 'districtofcolumbia',
  FL: 'florida fla',
  GA: 'georgia',
  HI: 'hawaii',
  ID: 'idaho ida',
  IL: 'illinois ill',
  IN: 'indiana ind',
  IA: 'iowa',
  KS: 'kansas kan kans',
  KY: 'kentucky',
  LA: 'louisiana',
  ME: 'maine',
  MD: 'maryland',
  MA: 'massachusetts mass',
  MI: 'michigan mich',
  MN: 'minnesota minn',
  MS: 'mississippi miss',
  MO: 'missouri',
  MT: 'montana mont',
  NE: 'nebraska neb nebr',
  NV: 'nevada nev',
  NH: 'newhampshire',
  NJ: 'newjersey',
  NM: 'newmexico nmex newmex',
  NY: 'newyork nys newyorkstate',
  NC: 'northcarolina ncarolina ncar',
  ND: 'northdakota ndakota ndak',
  OH: 'ohio',
  OK: 'oklahoma okla',
  OR: 'oregon ore oreg',
  PA: 'pennsylvania penn penna',
  RI: 'rhodeisland',
  SC: 'southcarolina scarolina',
  SD: 'southdakota sdakota sdak',
  TN: 'tennessee tenn',
  TX: 'texas tex',
  UT: 'utah',
  VT: 'vermont',
  VA: 'virginia virg',
  WA: 'washington wash',
  WV: 'westvirginia wvirginia wva westva',
  WI: 'wisconsin wis wisc',
  WY: 'wyoming wyo',
}).map(([code, names]) => ({code, names: names.split(' ')}));

export const STATE_CODES = STATE_NAMES.map(({code}) => code);

const BY_NAME = new Map(
  STATE_NAMES.flatMap(({code, names}) => [code.toLowerCase(), ...names].map(name => [name, code])),
);

/** The state with exactly this code or name, given in lower case without spaces. */
export const stateCalled = (text: string): string | undefined => BY_NAME.get(text.toLowerCase());

export const isStateName = (text: string): boolean =>
  STATE_NAMES.some(({names}) => names[0] === text);

/** The states that someone who has typed this much could mean: "mai", "pennsy", "new". */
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
