const ALPHABETIC_WORD_PATTERN = /[!-\u052F’]+/g;

function estimateCharacterWidth(character: string): number {
  if ('fijlrt '.includes(character)) return 3.5;
  return 'mwMW'.includes(character) ? 9.5 : 6.5;
}

/** In points, for the 11-point font of a narrow tile or a month bar. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** Counts only alphabetic scripts, because the others may wrap after any character. */
export function estimateLongestWordWidth(title: string): number {
  return Math.max(0, ...(title.match(ALPHABETIC_WORD_PATTERN) ?? []).map(estimateTextWidth));
}
