/** What a deleted account is called. */
export const FORMER_STUDENT = 'Former student';

export const firstName = (name: string): string =>
  name === FORMER_STUDENT ? name : (name.split(' ')[0] ?? name);
