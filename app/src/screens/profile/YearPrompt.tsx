export function YearPrompt() {
  return null;
}
