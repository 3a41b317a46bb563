/** What differs between a town's official name and the ways that its own people write it. */
const VARIANTS: [RegExp, string][] = [
  [/burg$/, 'burgh'],
  [/burgh$/, 'burg'],
  [/^point$/, 'pointe'],
  [/^pointe$/, 'point'],
  [/^center/, 'centre'],
  [/^centre/, 'center'],
  [/^ch$/, 'courthouse'],
  // Possessives come and go: Brown Summit is Browns Summit, and Gilbertville is Gilbertsville.
  [/(?<!s)(?=ville$|burgh?$|town$)/, 's'],
  [/s(?=ville$|burgh?$|town$)/, ''],
];
/** A name of one word is often another town with or without its last letter. */
const IN_LONGER_NAMES: [RegExp, string][] = [
  [/(?<=[a-z]{2}[^s])$/, 's'],
  [/(?<=[a-z]{2}[^s])s$/, ''],
];
const MAX_WORDS = 4;

/** The same name with one word in another customary spelling. */
export function respellings(words: string[]): string[][] {
  if (words.length > MAX_WORDS) return [];
  const variants = words.length > 1 ? [...VARIANTS, ...IN_LONGER_NAMES] : VARIANTS;
  return words.flatMap((word, at) =>
    variants
      .filter(([pattern]) => pattern.test(word))
      .map(([pattern, other]) => words.with(at, word.replace(pattern, other))),
  );
}
