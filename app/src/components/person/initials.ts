/** A letter or digit of any script, with the accents and vowel signs that belong to it. */
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of a name's first and last words. */
export function initialsOf(name: string) {
  const letters = name.split(/\s+/).flatMap(word => FIRST_LETTER.exec(word)?.[0] ?? []);
  return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
