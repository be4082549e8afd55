import { Banner } from '@Components/Banner';
import { RISK_TEXT } from '@Constants/Text/risks';
import type { Edit } from '@daylark/core';
import { useNewlyAtRiskTasks } from '@Features/Planning/useNewlyAtRiskTasks';
import { useRecordTable } from '@Hooks/useRecordTable';
import { type ReactElement, useMemo } from 'react';

import type { EventValues } from '../hooks/useEventForm';

type TaskRiskBannerProps = { eventId: string; values: EventValues };

/** A warning only: an event that puts a task at risk can still be saved. */
export function TaskRiskBanner({ eventId: id, values }: TaskRiskBannerProps): ReactElement | null {
  const isStored = useRecordTable('event').has(id);
  const { start, end, allDay, calendarId } = values;
  const edit = useMemo((): Edit => {
    const fields = { start, end, allDay, calendarId, busy: true };
    return isStored
      ? { type: 'updateEvent', id, fields }
      : { type: 'createEvent', id, fields: { ...fields, title: id } };
  }, [isStored, id, start, end, allDay, calendarId]);
  const [task, ...otherTasks] = useNewlyAtRiskTasks(edit);
  if (!task) return null;
  return <Banner tone="warning" text={RISK_TEXT.eventWarning(task.title, otherTasks.length)} />;
}
