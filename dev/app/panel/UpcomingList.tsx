import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { ListRow, type ListRowProps } from '@Components/ListRow';
import { DAY_MS, formatDuration, MINUTE_MS } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { type ReactElement, useState } from 'react';

const COLLAPSED_ROW_COUNT = 5;

type UpcomingListProps = {
  label: string;
  /** By ascending `time`, in epoch milliseconds. */
  rows: (ListRowProps & { time: number })[];
};

/** Relative, because the panel does not know the account's time zone. */
function formatDelay(delayMs: number): string {
  if (delayMs <= 0) return 'Now';
  if (delayMs >= 2 * DAY_MS) return `in ${Math.round(delayMs / DAY_MS)} days`;
  return `in ${formatDuration(Math.ceil(delayMs / MINUTE_MS))}`;
}

export function UpcomingList({ label, rows }: UpcomingListProps): ReactElement {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card label={label}>
      {rows.length === 0 && <ListRow title="Nothing yet." />}
      {visibleRows.map(({ time, ...row }, index) => (
        <ListRow key={index} {...row} value={formatDelay(time - now)} />
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
