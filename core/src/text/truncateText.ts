/** Returns at most `maxLength` code points. The last one is an ellipsis when `text` is longer. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 code units, so the rest of a long text is never split.
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
