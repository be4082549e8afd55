/** Replaces control characters and lone surrogates, and keeps at most `maxLength` code points. */
export function toStorableText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim());
  return codePoints.slice(0, maxLength).join('');
}
