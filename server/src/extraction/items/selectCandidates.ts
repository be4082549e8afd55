import { toEpochDay, WEEK_DAY_COUNT } from '@daylark/core';

import type { ResolvedDate } from '../dates/createDateResolver.ts';
import type { Candidate } from './findCandidates.ts';
import { isSameWork, parseWorkName, type WorkName } from './workNames.ts';

export type DatedCandidate = Candidate & ResolvedDate;
type Entry = DatedCandidate & { name: WorkName; confidence: number; epochDay: number };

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
  if (selected.confidence <= entry.confidence) return false;
  const [name, selectedName] = [entry.name, selected.name];
  if (name.stage !== selectedName.stage) return false;
  const dayCount = selected.epochDay - entry.epochDay;
  if (entry.reference.written.isRange && dayCount > 0 && dayCount < WEEK_DAY_COUNT) {
    const hasSameNoun = !name.number && name.words.at(-1) === selectedName.words.at(-1);
    return hasSameNoun || isSameWork(name, selectedName);
  }
  if (name.number !== selectedName.number) return false;
  if (name.series !== selectedName.series) return false;
  if (selected.isRevised) return true;
  // Work without a number can recur: a "Journal" in every row.
  if (entry.kind === 'label' && (name.number || selected.kind !== 'label')) return true;
  // A row's date can stand for its whole week.
  return !entry.hasOwnDate && Math.abs(dayCount) < WEEK_DAY_COUNT;
}

/** Keeps one candidate for each piece of work, however often the document repeats it. */
export function selectCandidates(candidates: readonly DatedCandidate[]): DatedCandidate[] {
  const entries = candidates.map((candidate) => ({
    ...candidate,
    name: parseWorkName(candidate.title),
    confidence: getConfidence(candidate),
    epochDay: toEpochDay(candidate.date),
  }));
  const selection: Entry[] = [];
  for (const entry of [...entries].sort((first, second) => second.confidence - first.confidence)) {
    const duplicate = selection.find(
      ({ date, name }) => date === entry.date && isSameWork(name, entry.name),
    );
    if (duplicate) {
      // A mention that has a time shows best whether the work takes place or is due.
      if (!duplicate.time && entry.time) duplicate.isEvent = entry.isEvent;
      duplicate.time ??= entry.time;
      if (duplicate.time === entry.time) duplicate.durationMin ??= entry.durationMin;
      const isAbbreviated = duplicate.name.series.length <= 2;
      const addsNumber =
        !duplicate.name.number && entry.name.number && entry.name.series.length > 2;
      if (isAbbreviated || addsNumber)
        Object.assign(duplicate, { title: entry.title, name: entry.name });
    } else if (!selection.some((selected) => isSuperseded(entry, selected))) {
      selection.push(entry);
    }
  }
  const selectedEntries = new Set(selection);
  return entries.filter((entry) => selectedEntries.has(entry));
}
