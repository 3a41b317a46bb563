const LONG_FORMS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    pt: 'point',
    n: 'north',
    no: 'north',
    s: 'south',
    so: 'south',
    e: 'east',
    w: 'west',
    hts: 'heights',
    spgs: 'springs',
    jct: 'junction',
    bch: 'beach',
    sta: 'station',
    u: 'university',
    uni: 'university',
    univ: 'university',
    coll: 'college',
    inst: 'institute',
    twp: 'township',
    twsp: 'township',
    twnshp: 'township',
    hgts: 'heights',
    pk: 'park',
    lk: 'lake',
    ctr: 'center',
    centre: 'center',
    vlg: 'village',
    cty: 'city',
    airports: 'airport',
  }),
);

/** Words that people put in or leave out as they please. */
const FILLERS = new Set(['the', 'of', 'at', 'and']);
const AIRPORT_FILLERS = new Set([...FILLERS, 'international', 'intl', 'regional', 'municipal']);
const SCHOOL_WORDS = new Set(['university', 'college']);

/** Lower-case words without accents or punctuation: "O'Fallon, Mo." is `ofallon`, `mo`. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘ʻʼ`]/gu, '')
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** One spelling for a name's many: abbreviations written out and filler words dropped. */
export function plainWords(words: string[]): string[] {
  const long = words.map(word => LONG_FORMS.get(word) ?? word.replace(/borough$/, 'boro'));
  // Columbia International University is not Columbia University.
  const fillers = long.some(word => SCHOOL_WORDS.has(word)) ? FILLERS : AIRPORT_FILLERS;
  return long.filter(word => !fillers.has(word));
}

const GENERIC_WORDS = new Set(
  'university college campus school county township town city village mall street'.split(' '),
);

/** A kind of place, which names none by itself. */
export const isGeneric = (plainWord: string): boolean => GENERIC_WORDS.has(plainWord);

export const initialsOf = (words: string[]): string => words.map(word => word[0]).join('');

/** A school's plain words as people say them: `ohiostate` for Ohio State University. */
export const coreName = (plain: string[]): string =>
  plain.filter(word => !SCHOOL_WORDS.has(word)).join('');

/** A name as written and in plain words, both without spaces, so "La Crosse" is "Lacrosse". */
export function keysOf(words: string[]): string[] {
  const written = words.join('');
  const plain = plainWords(words).join('');
  return plain === written || plain === '' ? [written] : [written, plain];
}

/** Abbreviations with a second meaning: "Penn St", "Pt. Huron", "Bergen Co", "Monroe CC". */
const OTHER_FORMS = new Map(
  Object.entries({st: 'state', pt: 'port', co: 'county', cc: 'communitycollege'}),
);

/** The keys that typed words may stand for. */
export function keysOfTyped(words: string[]): string[] {
  const readings = [...OTHER_FORMS]
    .filter(([short]) => words.includes(short))
    .map(([short, long]) => plainWords(words.map(word => (word === short ? long : word))).join(''));
  // "st" alone begins St. Louis, and is no "state".
  return [...new Set([...keysOf(words), ...(words.length > 1 ? readings : [])])];
}
