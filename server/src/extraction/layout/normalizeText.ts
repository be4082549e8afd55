import { applyRewrites, globalRegex, MONTH, type Rewrite } from '@daylark/core';

export const BULLET = '•';
export const CHECKBOX = '☐';

const WORD_REWRITES: Rewrite[] = [
  [/[\p{Cc}\p{Cf}\ufffd]/gu, ''],
  // Symbol fonts map their bullets to private-use characters.
  [/[\p{Co}●○◦▪■‣∙·►▶➢➤→✓✔❖◆♦∗★]/gu, BULLET],
  [/[□❑❏▢]|^\[\]$/g, CHECKBOX],
  [/(?<=[a-z])—(?=[a-z])/gi, ' - '],
  [/[‐-―−]|--+/g, '-'],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  // Dot leaders, emoji, and table borders that OCR reads as characters.
  [/[._]{3,}|^[._]+$|\||\p{Extended_Pictographic}|\ufe0f/gu, ' '],
];

function toDigits(text: string): string {
  // OCR sometimes gives both of its readings of one glyph.
  return text.replace(/1[lI]|[lI]1?/g, '1').replace(/0O|O0?/g, '0');
}

const SEGMENT_REWRITES: Rewrite[] = [
  [/ (?=[,;:)])|(?<=\() /g, ''],
  [/^\[ \]/, CHECKBOX],
  [/(?<=\d ?)([ap])\. ?m\b(?:\.(?! [A-Z][a-z]))?/g, '$1m'],
  [/(?<=\d ?)([AP])\.M\b\.?/g, '$1M'],
  [/\b(\d\d?)\.(\d\d ?[ap]m)\b/gi, '$1:$2'],
];

const OCR_REWRITES: Rewrite[] = [
  [/^[e¢«»°©®+=~] (?=[A-Z\d])/, `${BULLET} `],
  [/\b0ct/g, 'Oct'],
  // The narrow space after a digit is often lost.
  [/(?<=\d)(?=(?:due|out|assigned)\b)/gi, ' '],
  [globalRegex`(?<=\b${MONTH}\.? )(?:[lI][\dlO]|\d[lIO])\b`, toDigits],
  [/(?<=\b(?:HW|PS|hw) ?)[\dlIO]{1,3}\b|(?<=[a-z] #?)l\b(?!')/g, toDigits],
  // A superscript ordinal suffix is read as punctuation.
  [globalRegex`(?<=\b${MONTH}\.? \d\d?)(?:["'*°%]{1,2}|TM)`, ''],
];

export function normalizeWord(text: string): string {
  if (/^[a-z\d]+[,.]?$/i.test(text)) return text;
  return applyRewrites(text.normalize('NFKC'), WORD_REWRITES).trim();
}

export function normalizeSegment(text: string, isOcr: boolean): string {
  return applyRewrites(isOcr ? applyRewrites(text, OCR_REWRITES) : text, SEGMENT_REWRITES);
}
