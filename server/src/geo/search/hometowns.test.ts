import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {sampleGeography} from '../../../test/sample-geography';
import {gazetteer} from '../places/place-list';
import {STATE_CODES} from '../places/states';

const {geography, find} = sampleGeography();
const label = ({name, state}) => `${name}, ${state}`;
const rows = (typed, near?) => geography.search(typed, near).places;
const seeded = {seed: 13, numRuns: 1000};
const anyTown = fc
  .nat(gazetteer().table.count - 1)
  .map(at => gazetteer().placeAt(at))
  .filter(({kind}) => kind === 'town');

describe('a hometown', () => {
  it.each([
    ['Macomb, Mich.', 'Macomb, MI'],
    ['Weston, Conn.', 'Weston, CT'],
    ['Clifton Park, N.Y.', 'Clifton Park, NY'],
    ['Cicero, N.Y.', 'Cicero, NY'],
    ['Moon Township, Pa.', 'Moon Township, PA'],
    ['Canton Charter Township, Mich.', 'Canton, MI'],
    ['moon twp pa', 'Moon Township, PA'],
    ['Moon, Penn.', 'Moon Township, PA'],
    ['Brick, N.J.', 'Brick, NJ'],
    ['Brick Twp., N. J.', 'Brick, NJ'],
    ['Southington, Conn.', 'Southington, CT'],
    ['Penfield, NY', 'Penfield, NY'],
    ['Wexford, Pa.', 'Wexford, PA'],
    ['15090', 'Wexford, PA'],
    ['Dorchester, Mass.', 'Dorchester, MA'],
    ['Havertown, PA', 'Havertown, PA'],
    ['Kingwood, Texas', 'Kingwood, TX'],
    ['Midlothian, Va.', 'Midlothian, VA'],
    ['Montgomery, Texas', 'Montgomery, TX'],
    ['West Chester, Ohio', 'West Chester, OH'],
    ['west chester oh', 'West Chester, OH'],
    ['Lexington, Ky.', 'Lexington, KY'],
    ['Mt. Laurel, N.J.', 'Mount Laurel, NJ'],
    ['Pt. St. Lucie, Fla.', 'Port Saint Lucie, FL'],
    ['Foxboro, Mass.', 'Foxborough, MA'],
    ['Wappinger Falls, N.Y.', 'Wappingers Falls, NY'],
    ['Silver Springs, Maryland', 'Silver Spring, MD'],
    ['Silver Springs, Fla.', 'Silver Springs, FL'],
    ['Centerville, Md.', 'Centreville, MD'],
    ['Grosse Point Woods, Mich', 'Grosse Pointe Woods, MI'],
    ['Cape May CH, NJ', 'Cape May Court House, NJ'],
    ['Northport, N.Y. Northport', 'Northport, NY'],
    ['Jefferson, Md. Brunswick', 'Jefferson, MD'],
    ['Charleston, W.Va.', 'Charleston, WV'],
    ['Gettysburg, Pensylvania', 'Gettysburg, PA'],
    ['Ontario, Calif.', 'Ontario, CA'],
    ['west jordan', 'West Jordan, UT'],
    ['port washington', 'Port Washington, NY'],
    ['12 Main St, Wexford, PA', 'Wexford, PA'],
    ['Washington Township, Morris County, NJ', 'Washington Township (Morris County), NJ'],
  ])('typed as %s is %s', (typed, expected) => {
    for (const near of [undefined, find('cornell')]) {
      const [first] = rows(typed, near);
      expect(label(first)).toBe(expected);
      expect(first.guess).toBeUndefined();
    }
  });

  it('is among the rows, under a name of its own, when typed with its state', () => {
    fc.assert(
      fc.property(anyTown, town => {
        const found = rows(label(town).toUpperCase());
        expect(found[0].guess).toBeUndefined();
        expect(
          found.filter(row => row.kind === 'town' && label(row) === label(town)),
        ).toMatchObject([{id: town.id}]);
      }),
      seeded,
    );
  });

  it('is never offered from another state than the one typed', () => {
    fc.assert(
      fc.property(anyTown, fc.constantFrom(...STATE_CODES), ({name}, state) => {
        for (const row of rows(`${name}, ${state}`)) expect(row.state).toBe(state);
      }),
      seeded,
    );
    expect(rows('Portland, ME 97201').map(label)[0]).toBe('Portland, ME');
  });

  it('is one row, however many sources list it', () => {
    for (const typed of ['San Francisco, CA', 'Southington, CT', 'Brick, NJ', 'Ithaca, NY']) {
      const name = typed.split(',')[0];
      const same = rows(typed).filter(row => row.name.replace(/ (Township|\(.*)/, '') === name);
      expect(same, typed).toHaveLength(1);
    }
  });

  it('is told from its namesakes by county, and by state only where that could mislead', () => {
    const townships = rows('Washington Township, NJ');
    expect(townships[0]).toMatchObject({name: 'Washington Township', county: 'Gloucester County'});
    expect(townships.map(({name}) => name)).toContain('Washington Township (Bergen County)');
    expect(find('Portland, ME').hasNamesake).toBe(true);
    expect(find('Boston, MA').hasNamesake).toBeUndefined();
  });

  it.each([
    ['Bergen County', 'Bergen County', 'NJ', 'Hackensack'],
    ['Nassau County, NY', 'Nassau County', 'NY', 'Hempstead'],
    ['Fairfield Co., Conn.', 'Fairfield County', 'CT', 'Stamford'],
  ])('is found through %s', (typed, county, state, town) => {
    expect(rows(typed)).toMatchObject(Array(8).fill({county, state, kind: 'town'}));
    expect(rows(typed).map(({name}) => name)).toContain(town);
  });

  it("doesn't crowd out the city that a few letters begin", () => {
    const cities = {bos: 'Boston', lit: 'Little Rock', rock: 'Rockford', sa: 'San Antonio'};
    for (const [typed, name] of Object.entries(cities)) expect(find(typed).name).toBe(name);
  });
});

describe('a guess', () => {
  it.each([
    ['philadelpia', 'Philadelphia, PA'],
    ['pitsbu', 'Pittsburgh, PA'],
    ['Downington, Pa.', 'Downingtown, PA'],
    ['London, Conn.', 'New London, CT'],
    ['near ithaca somewhere', 'Ithaca, NY'],
  ])('at %s is marked', (typed, expected) => {
    expect(label(rows(typed)[0])).toBe(expected);
    expect(rows(typed).every(({guess}) => guess)).toBe(true);
  });

  it('follows a smaller town that is spelt as typed', () => {
    const found = rows('berkley');
    expect(found[0]).toMatchObject({name: 'Berkley'});
    expect(found.at(-1)).toMatchObject({name: 'Berkeley', state: 'CA', guess: true});
  });

  it.each(['university', 'college', 'county', 'mall', 'street'])('is all that "%s" gets', word => {
    for (const row of rows(word)) {
      expect(row.guess).toBe(true);
      expect(row.name.toLowerCase()).not.toBe(word);
    }
    expect(rows(`zzyzxq ${word}`)).toEqual([]);
  });

  it.each([
    'Toronto, Ontario',
    'Vancouver BC',
    'Montreal, Quebec',
    'London, England',
    'madrid spain',
    'Castries, Saint Lucia',
    'Melbourne, Austrailia',
    'Calgary, Alta., Canada',
  ])('is not made for %s', typed => {
    expect(geography.search(typed)).toEqual({places: [], abroad: true});
  });
});

describe('a campus', () => {
  it.each([
    ['yale university', 'Yale University'],
    ['yale', 'Yale University'],
    ['university of vermont', 'University of Vermont'],
    ['smith college', 'Smith College'],
    ['rit', 'Rochester Institute of Technology'],
    ['johns hopkins', 'Johns Hopkins University'],
    ['cal st fullerton', 'California State University-Fullerton'],
    ['pitt', 'University of Pittsburgh'],
    ['Columbia International University', 'Columbia International University'],
  ])('typed as %s is %s, whether or not it participates', (typed, name) => {
    expect(find(typed)).toMatchObject({name, kind: 'campus'});
  });

  it.each([
    ['OSU', 'Oregon State University', 'Ohio State University'],
    ['BU', 'Binghamton University', 'Boston University'],
    ['NU', 'Northwestern University', 'Northeastern University'],
  ])('with the initials %s is her own at %s, then the others', (typed, own, other) => {
    const [first, ...others] = rows(typed, find(own)).map(({name}) => name);
    expect(first).toBe(own);
    expect(others).toContain(other);
  });

  it('that participates is one row, which its federal name finds too', () => {
    for (const typed of ['cornell university', 'university of michigan ann arbor', 'ucla']) {
      const [first, ...others] = rows(typed);
      expect(first.id).toMatch(/^campus:\w+\.edu$/);
      for (const {lat, kind} of others)
        expect(kind === 'campus' && Math.abs(lat - first.lat) < 0.02).toBe(false);
    }
  });

  it.each([
    ['ucla', 'UCLA'],
    ['mit', 'MIT'],
    ['unc', 'UNC Chapel Hill'],
    ['penn state altoona', 'Penn State Altoona'],
    ['uw eau claire', 'UW Eau Claire'],
    ['cornell', undefined],
  ])('%s has the short name %s', (typed, shortName) => {
    expect(find(typed).shortName).toBe(shortName);
  });
});

it.each([
  ['nyc airport', ['JFK', 'LGA', 'EWR']],
  ['dc airport', ['DCA', 'IAD', 'BWI']],
])('%s gives all three', (typed, codes) => {
  const ids = rows(typed).map(({id}) => id);
  expect(ids.slice(0, 3).sort()).toEqual(codes.map(code => `airport:${code}`).sort());
});
