import {expect, it} from 'vitest';
import {loadGeography} from '../geography';

// Named as the federal list of colleges names them, with each branch ahead of its main campus.
const SCHOOLS = [
  ['Pennsylvania State University-Penn State Altoona', 'psu.edu'],
  ['Plymouth State University', 'plymouth.edu', 'PSU'],
  ['Pennsylvania State University-Main Campus', 'psu.edu'],
  ['University of Connecticut-Stamford', 'uconn.edu'],
  ['University of Connecticut', 'uconn.edu'],
  ['The University of Texas at Dallas', 'utdallas.edu'],
  ['The University of Texas at Austin', 'utexas.edu'],
  ['University of Massachusetts-Boston', 'umb.edu'],
  ['University of Wisconsin-Madison', 'wisc.edu'],
  ['Kentucky State University', 'kysu.edu'],
  ['Kent State University at Kent', 'kent.edu'],
  ['California State University-Chico', 'csuchico.edu'],
  ['Vanderbilt University', 'vanderbilt.edu'],
  ['Harvard University', 'harvard.edu'],
  ['Brooklyn College', 'brooklyn.cuny.edu'],
  ['Michigan School of Psychology', 'msp.edu', 'MSP'],
];

const geography = loadGeography();
geography.setCampuses(
  SCHOOLS.map(([name, domain, ...aliases]) => ({
    id: `campus:${name}`,
    name,
    state: 'KS',
    lat: 39,
    lng: -96,
    timeZone: 'America/Chicago',
    aliases,
    domains: [domain],
  })),
);

it.each([
  ['psu', 'Pennsylvania State University-Main Campus'],
  ['penn state', 'Pennsylvania State University-Main Campus'],
  ['penn state altoona', 'Pennsylvania State University-Penn State Altoona'],
  ['uconn', 'University of Connecticut'],
  ['uconn stamford', 'University of Connecticut-Stamford'],
  ['university of texas', 'The University of Texas at Austin'],
  ['ut dallas', 'The University of Texas at Dallas'],
  ['umass boston', 'University of Massachusetts-Boston'],
  ['uw madison', 'University of Wisconsin-Madison'],
  ['kent state', 'Kent State University at Kent'],
  ['chico state', 'California State University-Chico'],
  ['vandy', 'Vanderbilt University'],
  ['harvard', 'Harvard University'],
  ['cuny brooklyn', 'Brooklyn College'],
  ['brooklyn', 'Brooklyn'],
])('%s is %s', (typed, name) => {
  expect(geography.searchPlaces(typed)[0].name).toBe(name);
});

it("leaves a large airport's code to the airport", () => {
  expect(geography.searchPlaces('msp')[0].id).toBe('airport:MSP');
});
