import { type BoardItem, getGoalSummary, searchItems } from '@daylark/core';
import { useWorkDate } from '@Features/Life/hooks/useWorkDate';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

type SearchResults = { items: BoardItem[]; goalCount: number; taskCount: number };

/** Goals precede tasks in `items`. */
export function useSearchResults(query: string): SearchResults {
  const records = useRecords();
  const today = useWorkDate();

  return useMemo(() => {
    const { goals, tasks } = searchItems(records, query);
    const goalSummaries = goals.map((goal) => getGoalSummary(records, goal, today));
    return {
      items: [...goalSummaries, ...tasks],
      goalCount: goals.length,
      taskCount: tasks.length,
    };
  }, [records, query, today]);
}
