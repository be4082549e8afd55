import {
  computeChecksum,
  type EventChanges,
  hasChanges,
  omitEventFields,
  pickEventFields,
} from '../../records/index.ts';
import type { CalendarEvent, EventFields, OverriddenEdit } from '../../schemas/index.ts';
import type { EditContext } from '../editContext.ts';

export function computeEventChecksum(event: EventFields): string {
  return computeChecksum(pickEventFields(event));
}

/** Adds the `overridden` groups to `edit`, and removes those that `accepted` supersedes. */
export function updateOverriddenEdit(
  edit: OverriddenEdit | null,
  { accepted, overridden }: { accepted: EventChanges; overridden: EventChanges },
): OverriddenEdit | null {
  const fields = { ...omitEventFields(edit?.fields ?? {}, accepted), ...overridden };
  if (hasChanges(fields)) return { operation: 'update', fields };
  return edit?.operation === 'delete' ? edit : null;
}

/** The `writeStatus` of an event that has no undelivered write. */
export function getSettledStatus({
  overriddenEdit,
  externalId,
}: Pick<CalendarEvent, 'overriddenEdit' | 'externalId'>): 'overridden' | 'synced' {
  return overriddenEdit && externalId !== null ? 'overridden' : 'synced';
}

export function setOverriddenEdit(
  context: EditContext,
  id: string,
  overriddenEdit: OverriddenEdit | null,
): void {
  const { writeStatus, externalId } = context.getRecord('event', id);
  const isUndelivered = writeStatus === 'pending' || writeStatus === 'failed';
  context.updateRecord('event', id, {
    overriddenEdit,
    writeStatus: isUndelivered ? writeStatus : getSettledStatus({ overriddenEdit, externalId }),
  });
}
