import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import type { ReactElement } from 'react';

import { useFreshness } from './hooks/useFreshness';
import { StatusLine } from './StatusLine';

const TEXT = SLOT_MESSAGE_TEXT.freshness;

export function FreshnessBadge({ problemCount }: { problemCount: number }): ReactElement {
  const { ageMs, isStale, failingAccounts } = useFreshness();
  if (problemCount > 0) {
    const text = SLOT_MESSAGE_TEXT.problems.formatSummary(problemCount);
    return <StatusLine icon="alert-outline" color="warning" text={text} />;
  }
  if (ageMs === null || isStale || failingAccounts.length > 0) {
    return <StatusLine icon="history" text={TEXT.unchecked} />;
  }
  return <StatusLine icon="check-circle" color="success" text={TEXT.formatCurrent(ageMs)} />;
}
