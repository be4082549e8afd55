import type { DateFormatOptions, ExtractedItem, LocalDate } from '@daylark/core';

import type { DocumentPage } from '../adapters/documents/types.ts';
import { convertItemZone, type PrintedItem } from './dates/convertItemZone.ts';
import { createDateResolver } from './dates/createDateResolver.ts';
import { findCourseKey } from './findCourseKey.ts';
import { classifyItem } from './items/classifyItem.ts';
import { findCandidates } from './items/findCandidates.ts';
import { listOtherItems, MAX_OTHER_ITEM_COUNT } from './items/listOtherItems.ts';
import { type DatedCandidate, selectCandidates } from './items/selectCandidates.ts';
import { analyzeLayout, type Block } from './layout/analyzeLayout.ts';
import { isWeekdayLabel } from './layout/dateColumns.ts';
import { MAX_WORD_COUNT } from './layout/normalizePage.ts';
import { listNoteLines } from './notes/listNoteLines.ts';
import { MAX_NOTE_COUNT, readNoteItems } from './notes/readNoteItems.ts';
import { createOutlineReader } from './passages/createOutlineReader.ts';
import { readTablePassages } from './passages/readTablePassages.ts';

export type ExtractionOptions = DateFormatOptions & { today: LocalDate };
export type Extraction = {
  items: ExtractedItem[];
  /** The dated lines that gave no item. */
  otherItems: ExtractedItem[];
  courseKey: string | null;
  isDateOrderAmbiguous: boolean;
  /** A limit was reached, so part of the document was not read. */
  isTruncated: boolean;
};

/** Bounds the pairwise comparison of candidates. */
const MAX_CANDIDATE_COUNT = 1000;

const MAX_NOTES_LENGTH = 8000;
const MAX_COURSE_TERM_COUNT = 1;
const COURSE_TERM =
  /\b(?:syllabus|instructor|office hours|grading|prerequisites?|textbook|semester|lectures?|course|schedule|no class|topics?|week \d+|(?:fall|spring|winter|summer|autumn) 20\d\d)\b/gi;

/** In personal notes every list entry is a to-do, whereas in a syllabus most are not. */
function isNotesDocument(text: string): boolean {
  if (text.length > MAX_NOTES_LENGTH) return false;
  return new Set(text.toLowerCase().match(COURSE_TERM)).size <= MAX_COURSE_TERM_COUNT;
}

function getBlockText(block: Block): string {
  if (block.kind !== 'table') return block.text;
  // A weekday in its own cell stays with its row's date, as evidence for the year.
  const cells = block.rows.flatMap((row) =>
    row.flat().map(({ text }, index) => (index > 0 && isWeekdayLabel(text) ? ' ' : '\n') + text),
  );
  return cells.join('').trimStart();
}

function toItem(
  {
    title,
    date,
    time,
    durationMin,
    zoneText,
    isEvent,
    sourceLine,
    page,
    swappedDate,
  }: DatedCandidate,
  isNotes: boolean,
): PrintedItem {
  const type = classifyItem(title, isNotes ? 'other' : 'assignment');
  return { title, date, time, durationMin, zoneText, isEvent, type, sourceLine, page, swappedDate };
}

function compareDates({ date: first }: ExtractedItem, { date: second }: ExtractedItem): number {
  return first && second ? first.localeCompare(second) : Number(!first) - Number(!second);
}

/** Finds a document's deadlines, exams and to-dos, in date order with undated items last. */
export function extractItems(
  pages: readonly DocumentPage[],
  options: ExtractionOptions,
): Extraction {
  const blocks = analyzeLayout(pages);
  const documentText = blocks.map(getBlockText).join('\n');
  const resolveDate = createDateResolver(documentText, options);

  const readParagraph = createOutlineReader();
  const candidates: DatedCandidate[] = [];
  const deadlineDates = new Map<Block, LocalDate[]>();
  const passagesByBlock = new Map(
    blocks.map((block) => [
      block,
      block.kind === 'table'
        ? readTablePassages(block, block.page)
        : [readParagraph(block, block.page)],
    ]),
  );
  let isTruncated = pages.some(({ words }) => words.length > MAX_WORD_COUNT);
  for (const [block, passages] of passagesByBlock) {
    if (candidates.length >= MAX_CANDIDATE_COUNT) {
      isTruncated = true;
      break;
    }
    for (const candidate of passages.flatMap(findCandidates)) {
      const resolved = resolveDate(candidate.reference);
      if (!resolved || resolved.isHistorical) continue;
      candidates.push({ ...candidate, ...resolved });
      deadlineDates.set(block, [...(deadlineDates.get(block) ?? []), resolved.date]);
    }
  }

  const isNotes = isNotesDocument(documentText);
  const items = selectCandidates(candidates).map((candidate) => toItem(candidate, isNotes));
  if (isNotes) {
    items.push(...readNoteItems(blocks, deadlineDates, { today: options.today, resolveDate }));
    isTruncated ||= blocks.flatMap(listNoteLines).length > MAX_NOTE_COUNT;
  }
  const otherItems = listOtherItems([...passagesByBlock.values()].flat(), items, resolveDate);
  const hasCoursework = items.some(({ type }) => type !== 'other');
  const toLocalItems = (printedItems: PrintedItem[]): ExtractedItem[] =>
    printedItems.map((item) => convertItemZone(item, options.timeZone)).sort(compareDates);
  return {
    items: toLocalItems(items),
    otherItems: toLocalItems(otherItems),
    courseKey: isNotes && !hasCoursework ? null : findCourseKey(documentText),
    isDateOrderAmbiguous: [...items, ...otherItems].some(({ swappedDate }) => swappedDate !== null),
    isTruncated: isTruncated || otherItems.length >= MAX_OTHER_ITEM_COUNT,
  };
}
