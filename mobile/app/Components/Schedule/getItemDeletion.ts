import type { Deletion } from '@Components/Editor/useConfirmDeletion';
import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import type { ScheduleItem } from '@daylark/core';

/** Dismissing a block also deletes its event. */
export function getItemDeletion({
  id,
  title,
  block,
}: Pick<ScheduleItem, 'id' | 'title' | 'block'>): Deletion {
  return block
    ? {
        edit: { type: 'updateBlock', id: block.id, fields: { status: 'dismissed' } },
        title: TEXT.deleteBlockTitle,
        text: TEXT.deleteBlockText(title),
        deletedText: TEXT.blockDeleted,
      }
    : {
        edit: { type: 'deleteEvent', id, fields: {} },
        title: TEXT.deleteEventTitle,
        text: TEXT.deleteEventText(title),
        deletedText: TEXT.eventDeleted,
      };
}
