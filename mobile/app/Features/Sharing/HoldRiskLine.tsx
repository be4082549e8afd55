import { RISK_TEXT } from '@Constants/Text/risks';
import { useNewlyAtRiskTasks } from '@Features/Planning/useNewlyAtRiskTasks';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { createId } from '@Utils/createId';
import { type ReactElement, useState } from 'react';

import { createOfferEdit, findRefillableOfferId, type OutgoingOffer } from './offerChanges';
import { StatusLine } from './StatusLine';

/** Says before sending that holding the selected times would put a task at risk. */
export function HoldRiskLine({
  selection,
  settings,
}: Omit<OutgoingOffer, 'id'>): ReactElement | null {
  const records = useRecords();
  const now = useNow();
  const [newId] = useState(createId);
  const id = findRefillableOfferId(records.slotOffer, selection) ?? newId;
  const { edit } = createOfferEdit(
    records,
    { id, selection, settings },
    { message: id, sentTime: now },
  );
  const [task, ...otherTasks] = useNewlyAtRiskTasks(settings.holdsSlots ? edit : null);
  if (!task) return null;
  const text = RISK_TEXT.holdWarning(task.title, otherTasks.length);
  return <StatusLine icon="alert-outline" color="warning" text={text} />;
}
