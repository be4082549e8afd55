import { type Edit, type RecordSet, selectByField, type Task, type Weekday } from '@daylark/core';

import type { EditQueue } from './editQueue';
import {
  addField,
  type Preferences,
  rewriteEdit,
  type StoredEdit,
  type UpgradeStep,
} from './upgradeSteps';

/** Version 1 derived a hard deadline from the title. The database migration has the same rule. */
function deriveHardDeadline({ title, sourceImportId }: Task): boolean {
  return sourceImportId !== null && /^(?:study|revise|prepare) for /i.test(title);
}

function addHardDeadlineToRename(edit: StoredEdit, records: RecordSet): StoredEdit {
  const task = records.task.get(edit.id);
  const { title } = edit.fields;
  if (!task?.sourceImportId || typeof title !== 'string') return edit;
  const hasHardDeadline = deriveHardDeadline({ ...task, title });
  return { ...edit, fields: { ...edit.fields, hasHardDeadline } };
}

/** Version 1 stored no link from an imported task to its event. The migration has the same rule. */
function findPreparedEventId(
  { title, due, sourceImportId }: Task,
  records: RecordSet,
): string | null {
  if (sourceImportId === null) return null;
  const eventIds = selectByField(records.event, 'start', due ? [due] : [])
    .filter((event) => [`Study for ${event.title}`, `Prepare for ${event.title}`].includes(title))
    .map(({ id }) => id);
  return eventIds.sort()[0] ?? null;
}

/** Messages follow the account's clock, and ranges replace both joining and the timeline view. */
function removeShareSettings(preferences: Preferences): Preferences {
  const { shareShowsTimeline, ...rest } = preferences;
  if (!rest.messageSettings) return rest;
  const { clockFormat, joinsAdjacent, ...messageSettings } = rest.messageSettings as Preferences;
  return { ...rest, messageSettings };
}

const VERSION_2_STEPS: UpgradeStep[] = [
  addField('task', 'hasHardDeadline', deriveHardDeadline),
  addField('task', 'isSingleSession', () => false),
  rewriteEdit('updateTask', addHardDeadlineToRename),
  addField('event', 'overriddenEdit', () => null),
  addField('user', 'workDays', (): Weekday[] => ['mon', 'tue', 'wed', 'thu', 'fri']),
  addField('user', 'dayHours', () => ({})),
  addField('user', 'breakHours', () => null),
  addField('user', 'awayAnswers', () => ({})),
  addField('user', 'dateOrder', () => null),
  { upgradePreferences: removeShareSettings },
  addField('task', 'eventId', findPreparedEventId),
  addField('bookingLink', 'maxBookingsPerDay', () => null),
  addField('event', 'seriesId', () => null),
  addField('event', 'seriesDate', () => null),
  addField('task', 'recurrence', () => null),
  addField('task', 'recurrenceTimeZone', () => null),
  addField('goal', 'previousTargets', () => ({})),
];

/** The list at index n upgrades version n + 1. The steps of a released version never change. */
const UPGRADES = [VERSION_2_STEPS];

export const FORMAT_VERSION = UPGRADES.length + 1;

/** The versions that this app can open, newest first. */
export const FORMAT_VERSIONS = Array.from(
  { length: FORMAT_VERSION },
  (_, index) => FORMAT_VERSION - index,
);

function applySteps<Value>(
  value: Value,
  storedVersion: number,
  applyStep: (step: UpgradeStep, value: Value) => Value | undefined,
): Value {
  const steps = UPGRADES.slice(storedVersion - 1).flat();
  return steps.reduce((result, step) => applyStep(step, result) ?? result, value);
}

export function upgradeRecords(records: RecordSet, storedVersion: number): RecordSet {
  return applySteps(records, storedVersion, (step, value) => step.upgradeRecords?.(value));
}

export function upgradeQueue(
  queue: EditQueue,
  storedVersion: number,
  records: RecordSet,
): EditQueue {
  const upgradeEdit = (edit: StoredEdit): StoredEdit =>
    applySteps(edit, storedVersion, (step, value) => step.upgradeEdit?.(value, records));
  return queue.map((entry) => ({ ...entry, edit: upgradeEdit(entry.edit) as Edit }));
}

export function upgradePreferences(preferences: Preferences, storedVersion: number): Preferences {
  return applySteps(preferences, storedVersion, (step, value) => step.upgradePreferences?.(value));
}
