const MAX_LINES = 5;
const MAX_CHARACTERS = 220;
/** Less than this isn't worth a tap. */
const MIN_FOLDED = 30;

/** The opening of a long text, cut between words where it has any. A short one comes back whole. */
export function fold(text: string): string {
  const lines = text.split('\n');
  const characters = [...lines.slice(0, MAX_LINES).join('\n')];
  if (characters.length > MAX_CHARACTERS + MIN_FOLDED) {
    return `${characters
      .slice(0, MAX_CHARACTERS)
      .join('')
      .replace(/\s+\S{0,20}$/u, '')}…`;
  }
  return lines.length > MAX_LINES ? `${characters.join('').trimEnd()}…` : text;
}
