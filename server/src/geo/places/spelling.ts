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
  }),
);

/** Words that people put in or leave out as they please. */
const FILLERS = new Set('the of at and international intl regional municipal'.split(' '));

/** Lower-case words without accents or punctuation: "O'Fallon, Mo." is `ofallon`, `mo`. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘ʻʼ`]/gu, '')
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** One spelling for a name's many: abbreviations written out and filler words dropped. */
export const plainWords = (words: string[]): string[] =>
  words.filter(word => !FILLERS.has(word)).map(word => LONG_FORMS.get(word) ?? word);

const SCHOOL_WORDS = new Set(['university', 'college']);

/** A school's plain words as people say them: `ohiostate` for Ohio State University. */
export const shortName = (plain: string[]): string =>
  plain.filter(word => !SCHOOL_WORDS.has(word)).join('');

/** A name as written and in plain words, both without spaces, so "La Crosse" is "Lacrosse". */
export function keysOf(words: string[]): string[] {
  const written = words.join('');
  const plain = plainWords(words).join('');
  return plain === written || plain === '' ? [written] : [written, plain];
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Everything one slip away: a letter added, dropped, changed or swapped with the next. */
export function slipsOf(key: string): Set<string> {
  const slips = new Set<string>();
  for (let at = 0; at < key.length; at++) {
    const before = key.slice(0, at);
    const after = key.slice(at + 1);
    slips.add(before + after);
    slips.add(before + after.slice(0, 1) + key[at] + after.slice(1));
    for (const letter of LETTERS) {
      slips.add(before + letter + after);
      slips.add(before + letter + key[at] + after);
    }
  }
  slips.delete(key);
  return slips;
}
