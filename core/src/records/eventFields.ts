import type { EventFields } from '../schemas/entities/calendar.ts';

export type EventChanges = Partial<EventFields>;

/** `start`, `end` and `allDay` are only valid together, so they change and merge as one. */
const FIELD_GROUPS = [['title'], ['start', 'end', 'allDay'], ['location'], ['busy']] as const;

const FIELD_NAMES = FIELD_GROUPS.flat();

export function pickEventFields(event: EventFields): EventFields {
  const { title, start, end, allDay, location, busy } = event;
  return { title, start, end, allDay, location, busy };
}

/** Whether `event` has every value that `fields` defines. */
export function hasEventFields(event: EventFields, fields: EventChanges): boolean {
  // A series runs this for each of its events, where a callback for each field is too slow.
  const { title = event.title, start = event.start, end = event.end } = fields;
  const { allDay = event.allDay, location = event.location, busy = event.busy } = fields;
  return (
    title === event.title &&
    start === event.start &&
    end === event.end &&
    allDay === event.allDay &&
    location === event.location &&
    busy === event.busy
  );
}

export function hasChanges(changes: EventChanges): boolean {
  return FIELD_NAMES.some((name) => changes[name] !== undefined);
}

/** The groups of `fields` for which `predicate` holds; it receives one group's values. */
function filterGroups(
  fields: EventChanges,
  predicate: (group: EventChanges) => boolean,
): EventChanges {
  return FIELD_GROUPS.map((names) => pickNames(fields, names))
    .filter(predicate)
    .reduce((result, group) => ({ ...result, ...group }), {});
}

function pickNames(fields: EventChanges, names: readonly string[]): EventChanges {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)));
}

/** The groups of `next` that differ from `previous`. */
export function diffEventFields(previous: EventFields, next: EventChanges): EventChanges {
  return filterGroups(next, (group) => !hasEventFields(previous, group));
}

/** The groups of `changes` that `laterChanges` does not define. */
export function omitEventFields(changes: EventChanges, laterChanges: EventChanges): EventChanges {
  return filterGroups(changes, (group) => !hasChanges(pickNames(laterChanges, Object.keys(group))));
}

/**
 * A three-way merge of `changes`, which were made to `base`, into `current`. A group that `current`
 * has changed too is `overridden`. A group that `current` already has is in neither part.
 */
export function mergeEventFields(
  base: EventFields,
  changes: EventChanges,
  current: EventFields,
): { accepted: EventChanges; overridden: EventChanges } {
  const missingChanges = diffEventFields(current, diffEventFields(base, changes));
  const accepted = omitEventFields(missingChanges, diffEventFields(base, current));
  return { accepted, overridden: omitEventFields(missingChanges, accepted) };
}
