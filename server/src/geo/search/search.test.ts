import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {sampleGeography} from '../../../test/sample-geography';
import {parseQuery} from './query';

const {geography, find} = sampleGeography();
const label = ({name, state}) => `${name}, ${state}`;
const seeded = {seed: 7, numRuns: 200};
const cities = geography
  .towns()
  .slice(0, 500)
  .map(({place}) => place);

const SPELLINGS = {
  'New York City, NY': [
    'nyc',
    'ny city',
    'new york',
    'New York, NY',
    'new yrok',
    '10001',
    'new york new york',
    'penn station',
  ],
  'St. Louis, MO': ['saint louis', 'st louis', 'St. Louis', 'stlouis', 'st l', 'stl'],
  'Winston-Salem, NC': ['winston salem'],
  'San Jose, CA': ['San José', 'silicon valley'],
  'Philadelphia, PA': ['philly', 'philadelpia', 'phila'],
  'Washington, DC': ['dc', 'D.C.', 'washington d.c.', 'washington'],
  'Portland, ME': ['portland me', 'Portland, Maine', 'portland mai', 'maine'],
  'Ithaca, NY': [
    ' ITHACA ',
    '14850',
    '14850-1234',
    '148501234',
    'Ithaca, NY 14850',
    'ith',
    'ithica ny',
    '12 Main St, Ithaca, NY',
  ],
  'Cambridge, MA': ['02139', 'Cambridge, Mass.'],
  'Ann Arbor, MI': ['annarbor', 'Ann Arbor, Michigan, USA'],
  'Los Angeles, CA': ['la', 'L.A.', 'los angelos'],
  'San Francisco, CA': ['sf', 'san fran', 'san fransisco', 'bay area', 'the bay'],
  'Las Vegas, NV': ['vegas'],
  'North Las Vegas, NV': ['N. Las Vegas'],
  'Atlanta, GA': ['atl'],
  'New Orleans, LA': ['nola'],
  'Fort Lauderdale, FL': ['Ft. Lauderdale', 'ft laud'],
  'Mount Pleasant, MI': ['mt pleasant mi'],
  'Kansas City, KS': ['kansas city kansas'],
  "Coeur d'Alene, ID": ['coeur dalene', 'Coeur d’Alene'],
  'The Bronx, NY': ['bronx'],
  'Boston, MA': ['bos', 'bsoton', 'downtown boston', 'massachusets'],
  'Cincinnati, OH': ['cincinatti'],
  'Pittsburgh, PA': ['pittsburg', 'pitsbu'],
  'Binghamton, NY': ['binghamton'],
  'University of California, Los Angeles, CA': ['ucla', 'U.C.L.A.'],
  'Cornell University, NY': ['cornell', 'cornel', 'cornell univ'],
  'University of Michigan, MI': ['umich', 'u of michigan', 'michigan university'],
  'University of Florida, FL': ['univ of florida'],
  'University of Texas at Austin, TX': ['utexas', 'utexas.edu', 'university of texas'],
  'Georgia Institute of Technology, GA': ['gatech'],
  'Pennsylvania State University, PA': ['penn st', 'penn state'],
  'Michigan State University, MI': ['mich state'],
  'Buffalo, NY': ['buffalo'],
  'Grand Prairie, TX': ['grand'],
  'Philadelphia International Airport, PA': ['phl', 'philly airport'],
  'Ohio State University, OH': ['ohio st', 'The Ohio State University'],
  'Texas A&M University, TX': ['texas a&m', 'texas a and m'],
  'John F Kennedy International Airport, NY': ['jfk', 'JFK airport'],
  "Chicago O'Hare International Airport, IL": ["o'hare", 'ohare', 'ord', 'chicago airport'],
  'Logan International Airport, MA': ['logan airport', 'boston airport'],
};

describe('searching for a place', () => {
  it.each(Object.entries(SPELLINGS))('finds %s', (expected, spellings) => {
    for (const typed of spellings) expect(label(find(typed)), typed).toBe(expected);
  });

  it('lists namesakes as distinct rows, each with its state', () => {
    const rows = geography.searchPlaces('Springfield').map(label);
    expect(new Set(rows).size).toBe(8);
    expect(rows).toEqual(
      expect.arrayContaining(['Springfield, MO', 'Springfield, MA', 'Springfield, IL']),
    );
  });

  it('offers no typos of a name that is just begun', () => {
    for (const {name} of geography.searchPlaces('bing')) expect(name).toMatch(/Bing/);
  });

  it('prefers a namesake near the student, unless it is only a village', () => {
    const firstNear = (typed, campus) => label(geography.searchPlaces(typed, find(campus))[0]);
    expect(firstNear('springfield', 'mit')).toBe('Springfield, MA');
    expect(firstNear('portland', 'mit')).toBe('Portland, ME');
    expect(firstNear('springfield', 'uiuc')).toBe('Springfield, IL');
    expect(firstNear('ithaca', 'msu')).toBe('Ithaca, NY');
  });

  it.each([
    '',
    '   ',
    '...',
    '00000',
    'xyzzyq',
    "'; --",
    '李明',
    'constructor',
    'tiananmen square',
  ])('finds nothing for %j', typed => {
    expect(geography.searchPlaces(typed)).toEqual([]);
  });

  it('still lists a city when two letters are swapped', () => {
    fc.assert(
      fc.property(fc.constantFrom(...cities), fc.nat(), (city, spot) => {
        const letters = [...city.name.replace(/\W/g, '')];
        const at = spot % (letters.length - 1);
        letters.splice(at, 2, letters[at + 1], letters[at]);
        expect(geography.searchPlaces(`${letters.join('')} ${city.state}`)).toContain(city);
      }),
      seeded,
    );
  });

  it('answers any text with at most 8 different places', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({size: 'medium'}), fc.string({unit: 'binary'})), typed => {
        const found = geography.searchPlaces(typed);
        expect(new Set(found).size).toBe(found.length);
        expect(found.length).toBeLessThanOrEqual(8);
      }),
      seeded,
    );
  });
});

it('reads only 100 characters of text that grows when it is written out', () => {
  for (const wide of ['\uFDFA', '\u33C6', '\u3316']) {
    const {parts} = parseQuery(wide.repeat(100)).whole;
    expect(parts.flat().join(' ').length).toBeLessThanOrEqual(100);
  }
});
