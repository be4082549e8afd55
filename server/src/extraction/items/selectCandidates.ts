import { toEpochDay, WEEK_DAY_COUNT } from '@daylark/core';

import type { ResolvedDate } from '../dates/createDateResolver.ts';
import type { Candidate } from './findCandidates.ts';
import { isSameWork, parseWorkName, type WorkName } from './workNames.ts';

export type DatedCandidate = Candidate & ResolvedDate;
type Entry = DatedCandidate & {
  name: WorkName;
  /** The series in the title's first part: "Final project" in "Final project: Robots". */
  labelSeries: string;
  confidence: number;
  epochDay: number;
};

/**
 * A revised date outranks all others, a stated deadline a label, a printed date an inherited one,
 * and a day a range.
 */
function getConfidence({ kind, hasOwnDate, isRevised, reference }: Candidate): number {
  const isExactDay = !reference.written.isRange || Boolean(reference.onWeekday);
  return (
    8 * Number(isRevised) +
    3 * Number(kind !== 'label') +
    2 * Number(hasOwnDate) +
    2 * Number(isExactDay)
  );
}

/** Whether `entry` dates the work that `selected` dates more reliably on another day. */
function isSuperseded(entry: Entry, selected: Entry): boolean {
  const [name, selectedName] = [entry.name, selected.name];
  const dayCount = selected.epochDay - entry.epochDay;
  if (selected.confidence <= entry.confidence || name.stage !== selectedName.stage) return false;
  if (entry.reference.written.isRange && dayCount > 0 && dayCount < WEEK_DAY_COUNT) {
    const hasSameNoun = !name.number && name.words.at(-1) === selectedName.words.at(-1);
    return hasSameNoun || isSameWork(name, selectedName);
  }
  if (name.number !== selectedName.number) return false;
  if (name.series !== selectedName.series && entry.labelSeries !== selectedName.series)
    return false;
  if (selected.isRevised) return true;
  // Work without a number can recur: a "Journal" in every row.
  if (entry.kind === 'label' && (name.number || selected.kind !== 'label')) return true;
  // Numbered work is due once.
  const isSameName = selectedName.words.every((word) => name.words.includes(word));
  if (name.number && isSameName && !entry.hasOwnDate) return true;
  // A row's date can stand for its whole week.
  return !entry.hasOwnDate && Math.abs(dayCount) < WEEK_DAY_COUNT;
}

/** A sentence rewords listed work more often than it adds unnumbered work on the same day. */
function isRewording(entry: Entry, other: Entry): boolean {
  if (entry.date !== other.date || !entry.isProse || other.isProse) return false;
  if (entry.name.number || entry.isEvent || other.isEvent) return false;
  return !other.name.number || other.sourceLine.toLowerCase().includes(entry.title.toLowerCase());
}

/** A student presents on one of the days that a round of presentations takes. */
function continuesPresentations(entry: Entry, other: Entry): boolean {
  const dayCount = entry.epochDay - other.epochDay;
  return (
    dayCount > 0 &&
    dayCount <= WEEK_DAY_COUNT &&
    entry.name.series.endsWith('presentation') &&
    entry.name.series === other.name.series &&
    entry.name.number === other.name.number &&
    !entry.hasOwnDate
  );
}

/** Keeps one candidate for each piece of work, however often the document repeats it. */
export function selectCandidates(candidates: readonly DatedCandidate[]): DatedCandidate[] {
  const entries = candidates.map((candidate) => ({
    ...candidate,
    name: parseWorkName(candidate.title),
    labelSeries: parseWorkName(candidate.title.split(/: | - /)[0] ?? '').series,
    confidence: getConfidence(candidate),
    epochDay: toEpochDay(candidate.date),
  }));
  let selection: Entry[] = [];
  for (const entry of [...entries].sort((first, second) => second.confidence - first.confidence)) {
    const [duplicate, ...otherDuplicates] = selection.filter(
      ({ date, name }) => date === entry.date && isSameWork(name, entry.name),
    );
    if (duplicate) {
      // A full name joins the partial ones: "Case 1 memo" is both "Case 1" and "Memo".
      if (entry.name.number)
        selection = selection.filter((other) => !otherDuplicates.includes(other));
      // A mention that has a time shows best whether the work takes place or is due.
      if (!duplicate.time && entry.time) duplicate.isEvent = entry.isEvent;
      duplicate.isProse &&= entry.isProse;
      duplicate.time ??= entry.time;
      if (duplicate.time === entry.time) {
        duplicate.durationMin ??= entry.durationMin;
        duplicate.zoneText ??= entry.zoneText;
      }
      const isAbbreviated =
        duplicate.name.series.length <= 2 && (entry.name.number || entry.name.words.length > 1);
      const addsNumber =
        !duplicate.name.number && entry.name.number && entry.name.series.length > 2;
      if (isAbbreviated || addsNumber)
        Object.assign(duplicate, { title: entry.title, name: entry.name });
    } else if (!selection.some((selected) => isSuperseded(entry, selected))) {
      selection.push(entry);
    }
  }
  const selectedEntries = new Set(
    selection.filter(
      (entry) =>
        !selection.some(
          (other) => isRewording(entry, other) || continuesPresentations(entry, other),
        ),
    ),
  );
  return entries.filter((entry) => selectedEntries.has(entry));
}
