import {initialsOf, plainWords, wordsOf} from './spelling';

/** "University of Connecticut" is just short enough to keep. */
const LONGEST_KEPT = 25;
/** Initials alone are used only for a name this long, and never two of them. */
const LONGEST_WITHOUT_INITIALS = 32;
const MIN_INITIALS = 3;

const SITE = String.raw`(?: ?[-–,] ?| at | in | )(?:the )?(.+?)(?: Campus)?`;
const system = (name: string, short: string): [RegExp, string] => [
  new RegExp(`^${name}${SITE}$`),
  `${short} $1`,
];

/** The first pattern that fits is used. */
const SHORT_FORMS: [pattern: RegExp, short: string][] = [
  [/^University of California\W+Los Angeles$/, 'UCLA'],
  [/^University of California\W+San Francisco$/, 'UCSF'],
  [/^University of Illinois\W+Urbana.Champaign$/, 'UIUC'],
  [/^University of Maryland\W+Baltimore County$/, 'UMBC'],
  [/^University of Maryland\W+College Park$/, 'UMD College Park'],
  [/^University of Nevada\W+Las Vegas$/, 'UNLV'],
  [/^University of Southern California$/, 'USC'],
  [/^University of Pennsylvania$/, 'Penn'],
  [/^Pennsylvania State University$/, 'Penn State'],
  [/^North Carolina State University( at Raleigh)?$/, 'NC State'],
  [/^Louisiana State University( and .*)?$/, 'LSU'],
  [/^Georgia Institute of Technology$/, 'Georgia Tech'],
  [/^California Institute of Technology$/, 'Caltech'],
  [/^California Polytechnic State University\b.*$/, 'Cal Poly'],
  [/^Virginia Polytechnic Institute\b.*$/, 'Virginia Tech'],
  [/^Washington University in St\.? Louis$/, 'WashU'],
  [/^United States Military Academy$/, 'West Point'],
  [/^United States (.+ Academy)$/, 'US $1'],
  [/^(Columbia|Tulane) University (?:in|of) .*$/, '$1 University'],
  [/^Pennsylvania State University\W+(Penn State .+)$/, '$1'],
  system('University of California', 'UC'),
  system('California State Polytechnic University', 'Cal Poly'),
  system('California State University', 'Cal State'),
  system('(?:State University of New York|SUNY College of Technology|SUNY College(?! of))', 'SUNY'),
  system('University of Colorado', 'CU'),
  system('University of Connecticut', 'UConn'),
  system('University of Massachusetts', 'UMass'),
  system('University of Michigan', 'UM'),
  system('University of Minnesota', 'UMN'),
  system('University of North Carolina', 'UNC'),
  system('University of Pittsburgh', 'Pitt'),
  system('University of South Carolina', 'USC'),
  system('University of Tennessee', 'UT'),
  system('University of Texas', 'UT'),
  system('University of Washington', 'UW'),
  system('University of Wisconsin', 'UW'),
  system('Indiana University(?! of)', 'IU'),
  [/^(.+ State|.+ A ?& ?[MT]|Rutgers|Purdue) University(?:(?: ?[-–,] ?| at )(.+))?$/, '$1 $2'],
];

/** What students call a campus whose name is too long for a ride's card. */
export function shortCampusName(fullName: string, domains: string[]): string | undefined {
  if (fullName.length <= LONGEST_KEPT) return undefined;
  const name = fullName.replace(/^The |\W+Main Campus$/g, '');
  const form = SHORT_FORMS.find(([pattern]) => pattern.test(name));
  if (form) return name.replace(...form).trim();

  // A school that took its initials as its domain goes by them.
  const initials = initialsOf(plainWords(wordsOf(name)));
  const long = name.length > LONGEST_WITHOUT_INITIALS && initials.length >= MIN_INITIALS;
  if (long && domains.includes(`${initials}.edu`)) return initials.toUpperCase();
  const short = name.replace(/ Community College$/, ' CC');
  return short === fullName ? undefined : short;
}
