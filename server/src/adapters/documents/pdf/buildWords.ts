import type { DocumentWord } from '../types.ts';

/** Horizontal text in one font. It can hold several words, or a part of one. */
export type TextRun = {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  isMonospace: boolean;
};

type Fragment = TextRun & { followsSpace: boolean };

// Fractions of the font size.
const ASCENT = 0.8;
const DESCENT = 0.2;
const MAX_LETTER_GAP = 0.12;
const MAX_LETTER_OVERLAP = 0.3;
const MAX_BASELINE_SHIFT = 0.15;
const MAX_SUPERSCRIPT_SHIFT = 0.6;
const MAX_OVERPRINT_SHIFT = 0.1;

const ORDINAL_SUFFIX = /^(?:st|nd|rd|th)\W*$/i;

/** pdf.js gives only a run's total width, which typical Latin advances divide among its words. */
function estimateWidth(text: string, isMonospace: boolean): number {
  if (isMonospace) return text.length;
  let width = 0;
  for (const character of text) {
    if (" .,:;'’!|/()[]-fijlrtI".includes(character)) width += 0.29;
    else if ('mwMW@%—'.includes(character)) width += 0.82;
    else width += character >= 'A' && character <= 'Z' ? 0.67 : 0.52;
  }
  return width;
}

function splitRun(run: TextRun, previousRun: TextRun | undefined): Fragment[] {
  const scale = (run.right - run.left) / estimateWidth(run.text, run.isMonospace);
  const fragments: Fragment[] = [];
  let followsSpace = /\s$/.test(previousRun?.text ?? '');
  let { left } = run;
  for (const [text] of run.text.matchAll(/\s+|\S+/g)) {
    const right = left + estimateWidth(text, run.isMonospace) * scale;
    if (text.trim() === '') followsSpace = true;
    else fragments.push({ ...run, text, left, right, followsSpace });
    left = right;
  }
  return fragments;
}

function continuesWord(word: Fragment, fragment: Fragment): boolean {
  const gap = (fragment.left - word.right) / word.fontSize;
  if (gap > MAX_LETTER_GAP || gap < -MAX_LETTER_OVERLAP) return false;
  const shift = Math.abs(fragment.baseline - word.baseline) / word.fontSize;
  // A raised "th" belongs to its number, but a raised footnote mark would turn May 1 into May 12.
  if (/\d$/.test(word.text) && ORDINAL_SUFFIX.test(fragment.text)) {
    return shift <= MAX_SUPERSCRIPT_SHIFT;
  }
  return !fragment.followsSpace && shift <= MAX_BASELINE_SHIFT;
}

/** Some producers make bold or shadowed text by printing it again with a small offset. */
function removeOverprints(fragments: readonly Fragment[]): Fragment[] {
  const fragmentsByText = new Map<string, Fragment[]>();
  return fragments.filter((fragment) => {
    const tolerance = fragment.fontSize * MAX_OVERPRINT_SHIFT;
    const matches = fragmentsByText.get(fragment.text) ?? [];
    const isOverprint = matches.some(
      ({ left, baseline }) =>
        Math.abs(left - fragment.left) < tolerance &&
        Math.abs(baseline - fragment.baseline) < tolerance,
    );
    if (!isOverprint) matches.push(fragment);
    fragmentsByText.set(fragment.text, matches);
    return !isOverprint;
  });
}

function replaceMisencodedGlyphs(text: string): string {
  return (
    text
      // Symbol and Wingdings bullets have private-use code points.
      .replace(/^\p{Co}$/u, '•')
      // Calibri's "ti" and "tt" ligatures are commonly exported under these unrelated letters.
      .replaceAll('Ɵ', 'ti')
      .replaceAll('Ʃ', 'tt')
      .replace(/-?[\u00ad\u2010\u2011]+/g, '-')
      .replace(/\p{Cf}/gu, '')
      .replace(/[\p{Cc}\p{Cs}]/gu, '\ufffd')
      .normalize('NFC')
  );
}

/** Splits runs, given in drawing order, at whitespace, and joins the parts of each word. */
export function buildWords(runs: readonly TextRun[]): DocumentWord[] {
  const fragments = runs.flatMap((run, index) => splitRun(run, runs[index - 1]));
  const words: Fragment[] = [];
  for (const fragment of removeOverprints(fragments)) {
    const word = words.at(-1);
    if (word && continuesWord(word, fragment)) {
      word.text += fragment.text;
      word.right = fragment.right;
    } else {
      words.push({ ...fragment });
    }
  }
  return words
    .map(({ text, left, right, baseline, fontSize }) => ({
      text: replaceMisencodedGlyphs(text),
      left,
      top: baseline - fontSize * ASCENT,
      right,
      bottom: baseline + fontSize * DESCENT,
    }))
    .filter(({ text }) => text !== '');
}
