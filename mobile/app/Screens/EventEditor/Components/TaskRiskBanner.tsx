import { Banner } from '@Components/Banner';
import { RISK_TEXT } from '@Constants/Text/risks';
import {
  applyChanges,
  applyEdit,
  DomainError,
  type Edit,
  listTaskRisks,
  type RecordSet,
} from '@daylark/core';
import { useTaskRisks } from '@Features/Planning/useTaskRisks';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import type { EventValues } from '../hooks/useEventForm';

type TaskRiskBannerProps = { eventId: string; values: EventValues };

/** Null while the form's values would be refused. */
function simulateEdit(records: RecordSet, edit: Edit, now: number): RecordSet | null {
  try {
    return applyChanges(records, applyEdit(records, edit, now));
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/** A warning only: an event that puts a task at risk can still be saved. */
export function TaskRiskBanner({ eventId, values }: TaskRiskBannerProps): ReactElement | null {
  const records = useRecords();
  const now = useNow();
  const knownRisks = useTaskRisks();
  const { start, end, allDay, calendarId } = values;
  const fields = useDeferredValue(
    useMemo(
      () => ({ start, end, allDay, calendarId, busy: true }),
      [start, end, allDay, calendarId],
    ),
  );
  const [risk, ...otherRisks] = useMemo(() => {
    if (!knownRisks) return [];
    const edit: Edit = records.event.has(eventId)
      ? { type: 'updateEvent', id: eventId, fields }
      : { type: 'createEvent', id: eventId, fields: { ...fields, title: eventId } };
    const changedRecords = simulateEdit(records, edit, now);
    return (changedRecords ? listTaskRisks(changedRecords, { now }) : []).filter(
      ({ taskId }) => !knownRisks.some((known) => known.taskId === taskId),
    );
  }, [knownRisks, records, eventId, fields, now]);

  const task = risk && records.task.get(risk.taskId);
  if (!task) return null;
  return <Banner tone="warning" text={RISK_TEXT.eventWarning(task.title, otherRisks.length)} />;
}
