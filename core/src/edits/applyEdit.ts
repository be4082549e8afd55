import {
  type EntityName,
  isSameValue,
  type RecordChange,
  type RecordSet,
} from '../records/index.ts';
import { createObjectSchema, DomainError, parseInput, requiredIdSchema } from '../schemas/index.ts';
import { type EditDefinition, isCreateDefinition } from './defineEdit.ts';
import { EditContext, type EditOptions, type OmittedBlock } from './editContext.ts';
import { type Edit, EDIT_DEFINITIONS, type EditType } from './registry.ts';
import { syncBookingsWithEvents } from './rules/bookings.ts';
import { runAtEditTime } from './rules/finalization.ts';
import { syncRepeatingTasks } from './rules/taskRepeats.ts';

export type UnparsedEdit = { type: EditType; id: unknown; fields: unknown };

export type EditOutcome = {
  changes: RecordChange[];
  /** The id of the record that answers the edit. */
  resultId: string;
  omittedBlocks: OmittedBlock[];
};

const targetSchema = createObjectSchema({ id: requiredIdSchema });

/** Validates and normalizes `id` and `fields`, and drops the fields that a client may not set. */
export function parseEdit({ type, id, fields }: UnparsedEdit): Edit {
  const definition: EditDefinition = EDIT_DEFINITIONS[type];
  if (!isCreateDefinition(definition) && !requiredIdSchema.isValidSync(id)) {
    throw new DomainError('not_found', `id: no ${definition.entity} has this id.`, 'id');
  }
  const parsedFields: unknown = parseInput(definition.schema, fields);
  return { type, id: parseInput(targetSchema, { id }).id, fields: parsedFields } as Edit;
}

/**
 * Returns every change that `edit` makes to `records` at `now` (epoch milliseconds), or throws a
 * DomainError. The app runs it for the optimistic view and the server under the user's lock.
 */
export function applyEdit(
  records: RecordSet,
  edit: Edit,
  now: number,
  options?: EditOptions,
): RecordChange[] {
  return applyParsedEdit(records, parseEdit(edit), now, options).changes;
}

/** `applyEdit` for the result of `parseEdit`. */
export function applyParsedEdit(
  records: RecordSet,
  { type, id, fields }: Edit,
  now: number,
  options?: EditOptions,
): EditOutcome {
  const definition: EditDefinition = EDIT_DEFINITIONS[type];
  const context = new EditContext(records, now, options);
  runAtEditTime(context, () => definition.applyRule(context, id, fields));
  syncRepeatingTasks(context);
  const eventTransitions = context
    .listByField('booking', 'eventId', context.listWrittenIds('event'))
    .map(({ eventId }) => ({
      id: eventId,
      previous: records.event.get(eventId) ?? null,
      record: context.findRecord('event', eventId) ?? null,
    }))
    .filter(({ previous, record }) => !isSameValue(previous, record));
  syncBookingsWithEvents(context, eventTransitions);
  const { resultId = id, omittedBlocks } = context;
  return { changes: context.listChanges(), resultId, omittedBlocks };
}

export function getEditEntity({ type }: Pick<Edit, 'type'>): EntityName {
  return EDIT_DEFINITIONS[type].entity;
}
