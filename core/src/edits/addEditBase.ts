import { pickEventFields, type RecordSet } from '../records/index.ts';
import type { Edit } from './registry.ts';
import { computeEventChecksum } from './rules/eventConflicts.ts';

/** Adds to an event edit the values in `records` that it is based on, unless it has a base. */
export function addEditBase(records: RecordSet, edit: Edit): Edit {
  const event = records.event.get(edit.id);
  if (event && edit.type === 'updateEvent') {
    return { ...edit, fields: { base: pickEventFields(event), ...edit.fields } };
  }
  if (event && edit.type === 'deleteEvent') {
    return { ...edit, fields: { baseChecksum: computeEventChecksum(event), ...edit.fields } };
  }
  return edit;
}
