const MAX_NOTES_LENGTH = 8000;
const MAX_COURSE_TERM_COUNT = 1;
const COURSE_TERM =
  /\b(?:syllabus|instructor|office hours|grading|prerequisites?|textbook|semester|lectures?|course|schedule|no class|topics?|week \d+|(?:fall|spring|winter|summer|autumn) 20\d\d)\b/gi;

/** In personal notes every list entry is a to-do, whereas in a syllabus most are not. */
export function isNotesDocument(text: string): boolean {
  if (text.length > MAX_NOTES_LENGTH) return false;
  return new Set(text.toLowerCase().match(COURSE_TERM)).size <= MAX_COURSE_TERM_COUNT;
}
