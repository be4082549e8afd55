import { useConfirmDeletion } from '@Components/Editor/useConfirmDeletion';
import type { Booking } from '@daylark/core';
import { useSeriesEdit } from '@Features/Repeats/useSeriesEdit';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';

import { type DeletedItem, getItemDeletion } from './getItemDeletion';

type DeleteItem = (
  item: DeletedItem,
  booking: Booking | undefined,
  onDeleted: () => void,
) => Promise<void>;

/** Asks first; for an occurrence of a series, the question is which events to delete. */
export function useDeleteItem(): DeleteItem {
  const confirmDeletion = useConfirmDeletion();
  const editSeries = useSeriesEdit();
  const submitEdit = useSubmitEdit();

  return async (item, booking, onDeleted) => {
    const { id, title, event } = item;
    if (!event?.seriesId) return confirmDeletion(getItemDeletion(item, booking), onDeleted);
    const isDeleted = await editSeries({
      seriesId: event.seriesId,
      title,
      isDeletion: true,
      submit: (scope) => submitEdit({ type: 'deleteEvent', id, fields: { scope } }),
    });
    if (isDeleted) onDeleted();
  };
}
