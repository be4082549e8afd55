import { compareByCreation } from '../planning/dueDates.ts';
import type { RecordSet } from '../records/recordSet.ts';
import type { Goal, Task } from '../schemas/entities/life.ts';

type SearchText = { title: string; titleAndNotes: string };

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const searchTextCache = new WeakMap<Task | Goal, SearchText>();

/** Lower case, without diacritics or apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’]/g, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

function getSearchText(record: Task | Goal): SearchText {
  let searchText = searchTextCache.get(record);
  if (!searchText) {
    const title = normalizeSearchText(record.title);
    const notes = 'notes' in record && record.notes ? normalizeSearchText(record.notes) : '';
    searchText = { title, titleAndNotes: `${title} ${notes}` };
    searchTextCache.set(record, searchText);
  }
  return searchText;
}

function searchTable<Item extends Task | Goal>(
  table: ReadonlyMap<string, Item>,
  terms: readonly string[],
): Item[] {
  const hasEveryTerm = (text: string): boolean => terms.every((term) => text.includes(term));
  const matchesByRank: Item[][] = [[], [], [], []];
  table.forEach((record) => {
    const { title, titleAndNotes } = getSearchText(record);
    if (!hasEveryTerm(titleAndNotes)) return;
    const rank = (record.status === 'done' ? 2 : 0) + (hasEveryTerm(title) ? 0 : 1);
    matchesByRank[rank]?.push(record);
  });
  return matchesByRank.flatMap((matches) => matches.sort(compareByCreation).reverse());
}

/**
 * The goals and tasks whose title or notes contain every word of `query`. Open ones precede done
 * ones, title matches precede notes matches, and ties are newest first.
 */
export function searchItems(
  records: Pick<RecordSet, 'goal' | 'task'>,
  query: string,
): { goals: Goal[]; tasks: Task[] } {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return { goals: [], tasks: [] };
  return { goals: searchTable(records.goal, terms), tasks: searchTable(records.task, terms) };
}
