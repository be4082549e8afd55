function joinSource(strings: TemplateStringsArray, fragments: string[]): string {
  const groups = fragments.map((fragment) => `(?:${fragment})`);
  return String.raw(strings, ...groups).replace(/\n\s*/g, '');
}

/** A case-insensitive pattern. Each fragment is grouped; line breaks and indentation are dropped. */
export function regex(strings: TemplateStringsArray, ...fragments: string[]): RegExp {
  return new RegExp(joinSource(strings, fragments), 'i');
}

export function globalRegex(strings: TemplateStringsArray, ...fragments: string[]): RegExp {
  return new RegExp(joinSource(strings, fragments), 'gi');
}

/** A function receives the match and then its groups; an unmatched group is undefined. */
export type Rewrite = [RegExp, string | ((match: string, ...groups: string[]) => string)];

export function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    // The cast selects one overload of `replace`, which accepts both kinds of replacement.
    (result, [pattern, replacement]) => result.replace(pattern, replacement as string),
    text,
  );
}

/** Removes `pattern`, and the whitespace at both ends, until it no longer matches. */
export function stripRepeatedly(text: string, pattern: RegExp): string {
  const result = text.replace(pattern, '').trim();
  return result === text ? text : stripRepeatedly(result, pattern);
}
