const HEADLINE_LENGTH = 40;

/** The first line, cut short if it is long. */
export function headlineOf(text: string): string {
  const letters = Array.from(text.split('\n', 1)[0]);
  const start = letters.slice(0, HEADLINE_LENGTH).join('');
  return letters.length > HEADLINE_LENGTH ? `${start.trimEnd()}…` : start;
}
