import {parse} from 'tldts';
import {CAMPUS_NICKNAMES} from './campus-nicknames';
import {shortCampusName} from './campus-short-names';
import type {PlaceRecord} from './listing';
import {coreName, initialsOf, plainWords, wordsOf} from './spelling';

export interface Campus {
  /** `campus:<school id>` */
  id: string;
  name: string;
  state: string;
  lat: number;
  lng: number;
  timeZone: string;
  aliases: string[];
  /** E-mail domains, whose labels are names too: `utexas` for utexas.edu. */
  domains?: string[];
}

/** Enrolment is unknown, so a campus ranks like a town of a size that its name suggests. */
const SIZE = {main: 45_000, flagship: 35_000, university: 25_000, college: 12_000, minor: 5000};
const UNIVERSITY = /universit|polytechnic|institute of technology|\btech$/i;
const MINOR =
  /community|technical|seminary|theolog|online|global|\bflex\b|adult|continuing|professional|health|medic|nursing|school of/i;
const MAIN_CAMPUS = /^main campus$/i;
/** Splits "University of Texas at Austin" into its system and its site. */
const SITE_OF_SYSTEM = /^(.*?\bUniversity\b.*?|.*?)(?: ?[-–,] ?| at | in )(.+)$/;
/** The length of "Mich", "Penn" and "Mass". */
const CLIPPED_LENGTH = 4;

/** `isAirportCode` keeps "MSP" for the airport, which it means to far more people than a school. */
export function campusRecord(
  {aliases, domains = [], ...campus}: Campus,
  isAirportCode: (text: string) => boolean,
): PlaceRecord {
  const {id, name, state, lat, lng, timeZone} = campus;
  const [, system = name, site = ''] = SITE_OF_SYSTEM.exec(name) ?? [];
  const words = plainWords(wordsOf(system));
  const hosts = domains.map(domain => parse(domain));
  const labelOf = (host: (typeof hosts)[number]) =>
    wordsOf(host.domainWithoutSuffix ?? '').join('');
  const labels = hosts.filter(host => !host.subdomain).map(labelOf);

  const rank = rankByName(name);
  const leads = rank !== 'minor' && labels.some(label => standsFor(label, words));
  const main = MAIN_CAMPUS.test(site) || (leads && site === '' && rank === 'university');
  const flagship = site !== '' && (main || leads);
  const shortName = shortCampusName(name, domains);
  const names = [
    ...aliases,
    ...(shortName ? [shortName] : []),
    ...domains.flatMap(domain => CAMPUS_NICKNAMES.get(domain) ?? []),
    ...hosts.filter(host => host.subdomain).map(host => `${labelOf(host)} ${host.subdomain}`),
    ...(flagship ? [system, ...clippedNames(words, '')] : []),
    ...(flagship && main ? [] : clippedNames(words, site)),
    ...(words[1] === 'state' && site && !main ? [`${site} State`] : []),
  ];
  return {
    place: {id, name, state, kind: 'campus', lat, lng, timeZone, ...(shortName && {shortName})},
    size: SIZE[main ? 'main' : flagship ? 'flagship' : rank],
    aliases: names.filter(text => !isAirportCode(text)),
    labels: labels.filter(text => !isAirportCode(text)),
  };
}

const rankByName = (name: string) =>
  MINOR.test(name) ? 'minor' : UNIVERSITY.test(name) ? 'university' : 'college';

/** A domain named for a whole system, such as unc.edu or utexas.edu, marks its main campus. */
const standsFor = (label: string, system: string[]) =>
  label === initialsOf(system) ||
  [label, label.replace(/^u/, '')].some(
    start => start.length >= CLIPPED_LENGTH && coreName(system).startsWith(start),
  );

/** "UW Madison", "UMass Boston" and "Mich State". */
function clippedNames(system: string[], site: string): string[] {
  const [first = '', second = ''] = system;
  const names = site && system.length > 1 ? [initialsOf(system)] : [];
  if (first === 'university' && system.length === 2)
    names.push(`U${second.slice(0, CLIPPED_LENGTH)}`);
  if (second === 'state') names.push(`${first.slice(0, CLIPPED_LENGTH)} State`);
  return names.map(name => `${name} ${site}`);
}
