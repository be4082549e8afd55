import { type ImportItemType, regex } from '@daylark/core';

import { DELIVERABLE_NOUN } from '../lexicon.ts';

const TYPE_PATTERNS: [ImportItemType, RegExp][] = [
  ['quiz', /\bquiz/i],
  ['project', /\b(?:project|presentation|proposal|milestone|poster|capstone|portfolio)/i],
  [
    'exam',
    /\b(?:exam(?:ination)?s?|mid-?terms?(?! paper| essay)|prelims?|tests?)(?![a-z])|^final$/i,
  ],
  ['assignment', regex`\b(?:${DELIVERABLE_NOUN}|labs?|exercises?|worksheets?|responses?)(?![a-z])`],
  ['reading', /\b(?:read(?:ings?)?|chapters?)\b/i],
];

export function classifyItem(title: string, defaultType: ImportItemType): ImportItemType {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? defaultType;
}
