import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they compose accented letters.
const canonical = (password: string) => password.normalize('NFKC');

/** Argon2id at the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

/** Takes as long without a stored hash as with one, so that timing reveals no account. */
export async function passwordMatches(stored: string | undefined, password: string) {
  if (stored?.startsWith('$argon2')) return verify(stored, canonical(password));
  await hashPassword(password);
  return false;
}
