import { BULLET, CHECKBOX } from './normalizeText.ts';

const MARKER = String.raw`[${BULLET}${CHECKBOX}*o>§-]|\(?(?:\d\d?|[a-h])[.)]`;
const WHOLE_MARKER = new RegExp(`^(?:${MARKER})$`);
const LEADING_MARKERS = new RegExp(
  String.raw`^(?:(?:${MARKER})\s|[${BULLET}${CHECKBOX}]|-(?=[A-Za-z])){1,2}`,
);

export function isListMarker(word: string): boolean {
  return WHOLE_MARKER.test(word);
}

/** Returns the bullet, checkbox or enumerator that starts `text`, or an empty string. */
export function getListMarker(text: string): string {
  return LEADING_MARKERS.exec(text)?.[0] ?? '';
}
