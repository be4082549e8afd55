const MAX_LENGTH = 240;

/** `prefix` is the date of the row or heading that `text` stands under. */
export function formatSourceLine(text: string, prefix = ''): string {
  const line = [prefix, text.replace(/^[\s:,.)\]-]+/, '')]
    .filter(Boolean)
    .join(' · ')
    .replace(/\s+/g, ' ')
    .trim();
  return line.length > MAX_LENGTH ? `${line.slice(0, MAX_LENGTH - 1)}…` : line;
}
