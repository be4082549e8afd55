/** Replaces whitespace with no-break spaces, so that `text` wraps as one unit. */
export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}
