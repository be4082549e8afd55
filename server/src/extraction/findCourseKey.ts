const HEADING_LENGTH = 400;
const COURSE_CODE =
  /\b(?!(?:Fall|Term|Week|Unit|Room|Hall|Page|Year|Jan|Feb|Mar|Apr|May|June?|July?|Aug|Sept?|Oct|Nov|Dec|FALL|ROOM)\b)([A-Z]{2,7}|[A-Z][a-z]{1,3})[ -]?((?!20[1-3]\d)\d{3,5}|(?<=[A-Z][ -]?)\d\d(?![\d:/]))/;
const GENERIC_WORD =
  /^(?:revised|updated|tentative|draft|version|course|class|syllabus|schedule|calendar|outline|important|due|dates|deadlines|fall|autumn|winter|spring|summer|term|semester|for|the|of)$/;

export function isCourseCode(courseKey: string | null | undefined): boolean {
  return /\d/.test(courseKey ?? '');
}

/**
 * Identifies the course across revisions of its syllabus: by its code ("stat 201"), or else by the
 * words of the first line. Null if neither names one.
 */
export function findCourseKey(documentText: string): string | null {
  const heading = documentText.slice(0, HEADING_LENGTH);
  const [, department, number] = COURSE_CODE.exec(heading) ?? [];
  if (department) return `${department.toLowerCase()} ${number}`;
  const words =
    heading
      .split('\n')[0]
      ?.toLowerCase()
      .match(/\p{L}{2,}/gu) ?? [];
  return words.filter((word) => !GENERIC_WORD.test(word)).join(' ') || null;
}
