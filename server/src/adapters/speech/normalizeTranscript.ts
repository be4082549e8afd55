/** The model learned from subtitles to write a note symbol or a credit line for music. */
const NON_SPEECH_MARK = /[♪©]/;

/** Modernizes spellings that the model learned from old books, and drops closing punctuation. */
export function normalizeTranscript(text: string): string {
  if (NON_SPEECH_MARK.test(text) || !/[\p{L}\d]/u.test(text)) return '';
  return text
    .replace(/\b(to)-(day|morrow|night)\b/gi, '$1$2')
    .replace(/\b(half|quarter)-(past|to)\b/gi, '$1 $2')
    .replace(/\b([ap]) m\b/gi, '$1m')
    .replace(/[\s"]+/g, ' ')
    .replace(/(?<!\b[ap]\.m)[\s,.]+$/i, '')
    .trim();
}
