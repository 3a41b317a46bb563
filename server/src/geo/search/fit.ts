import type {Role} from '../places/name-keys';

// A score is in powers of ten of population: one point is worth being ten times the size.
const NEVER = -Infinity;
const FIT: Record<Role, {whole: number; begun: number}> = {
  name: {whole: 2, begun: 0},
  bare: {whole: 1.6, begun: NEVER},
  alias: {whole: 2, begun: -1.2},
  weakAlias: {whole: 0.9, begun: -1.5},
  label: {whole: 2.3, begun: -1.2},
  wordLabel: {whole: 1.8, begun: -1.2},
  core: {whole: 1.4, begun: -0.3},
  initials: {whole: 0.7, begun: NEVER},
  airportCode: {whole: 0.5, begun: -2},
  part: {whole: -0.3, begun: -1.2},
  county: {whole: 2, begun: -2},
  bareCounty: {whole: -1.5, begun: NEVER},
};
/** Added when only the last letter of a longer name is missing: "pittsburg", "cornel". */
const NEARLY_WHOLE = {fit: 1.4, keyLength: 7};

/** How well typed text fits a key of which `untyped` letters are still to come. */
export function fitOf(role: Role, keyLength: number, untyped: number): number {
  if (untyped === 0) return FIT[role].whole;
  const nearlyWhole = untyped === 1 && role !== 'part' && keyLength >= NEARLY_WHOLE.keyLength;
  return FIT[role].begun + (nearlyWhole ? NEARLY_WHOLE.fit : 0);
}

/** Whether a whole key of this role says which place is meant. */
export const identifies = (role: Role): boolean => FIT[role].whole > 0;

/** By a key's length. A few letters are likelier to begin a city than to be a minor place's name. */
const MINOR_SHORT_KEY = {
  town: [0, -2, -2, -1.6, -1, -0.7],
  campus: [0, -2, -2, -1.6, -0.4],
};

export const minorBonus = (isTown: boolean, keyLength: number): number =>
  MINOR_SHORT_KEY[isTown ? 'town' : 'campus'][keyLength] ?? 0;

export const BONUS = {
  /** A campus's name in full is meant, though a nearer one's begins the same. */
  campusByName: 1.5,
  /** "Town, State" means the town, whatever else is larger or nearer. */
  townInState: 5,
  /** Her own campus, among those that share its initials. */
  ownCampus: 3,
  /** A minor place comes up once most of its name is typed. */
  minorBegun: -0.7,
  /** "Plymouth Township" or "Mentor City" for a place that is listed without that word. */
  droppedWord: -1.5,
  /** Of the guesses, one that needs no typo comes first. */
  roundabout: 6,
  stateByName: 1.5,
  stateByShortForm: -0.7,
};
