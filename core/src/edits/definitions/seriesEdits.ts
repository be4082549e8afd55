import { pickEventFields, type RecordSet, selectByField } from '../../records/index.ts';
import { getOccurrenceId } from '../../repeats/index.ts';
import { DomainError, seriesRestorationSchema } from '../../schemas/index.ts';
import { defineEdit } from '../defineEdit.ts';
import { normalizeEventTimes, patchEvent } from '../rules/events.ts';
import { computeSeriesChecksum, findOwnFields, saveSeries } from '../rules/series.ts';

/** Undoes a change or a deletion, unless another writer has changed the series since. */
const restoreEventSeries = defineEdit({
  entity: 'eventSeries',
  method: 'POST',
  path: '/v1/event-series/:id/restore',
  schema: seriesRestorationSchema,
  applyRule(context, id, { series: fields, occurrences, baseChecksum }) {
    const current = context.findRecord('eventSeries', id);
    if (computeSeriesChecksum(current) !== baseChecksum) {
      if (!current) throw new DomainError('not_found', `id: no eventSeries has id ${id}.`, 'id');
      const message = `baseChecksum: series ${id} has changed since the edit that this undoes.`;
      throw new DomainError('invalid_state', message, 'baseChecksum');
    }
    const originDate = current?.originDate ?? fields.originDate;
    const series = { ...fields, id, originDate, materializedUntil: null };
    saveSeries(context, series);
    for (const { seriesDate, fields: eventFields } of occurrences) {
      const event = context.findRecord('event', getOccurrenceId(series, seriesDate));
      if (!event) continue;
      const { title, location = null, busy = true } = eventFields;
      patchEvent(context, event, { title, location, busy, ...normalizeEventTimes(eventFields) });
    }
  },
});

type RestoreEdit = {
  type: 'restoreEventSeries';
  id: string;
  fields: Parameters<typeof restoreEventSeries.applyRule>[2];
};

/** The edit that returns series `id` from its state in `records` to that in `previousRecords`. */
export function createSeriesUndoEdit(
  previousRecords: RecordSet,
  records: RecordSet,
  id: string,
): RestoreEdit {
  const previous = previousRecords.eventSeries.get(id);
  if (!previous) throw new Error(`previousRecords has no eventSeries with id ${id}.`);
  const current = records.eventSeries.get(id);
  const occurrences = selectByField(previousRecords.event, 'seriesId', [id]).flatMap((event) => {
    const currentEvent = records.event.get(event.id);
    const isRegenerated =
      !findOwnFields(previous, event) &&
      !(current && currentEvent && findOwnFields(current, currentEvent));
    if (currentEvent === event || isRegenerated || !event.seriesDate) return [];
    return { seriesDate: event.seriesDate, fields: pickEventFields(event) };
  });
  const baseChecksum = computeSeriesChecksum(current);
  return {
    type: 'restoreEventSeries',
    id,
    fields: { series: previous, occurrences, baseChecksum },
  };
}

export const seriesEdits = { restoreEventSeries };
