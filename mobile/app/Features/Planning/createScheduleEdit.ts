import { type Edit, type Interval, toInstantRange } from '@daylark/core';
import { createId } from '@Utils/createId';

export function createScheduleEdit(
  subject: { taskId: string } | { goalId: string },
  slots: readonly Interval[],
): Edit {
  const id = createId();
  const blocks = slots.map((slot, index) => ({
    id: index === 0 ? id : createId(),
    ...toInstantRange(slot),
  }));
  return { type: 'scheduleBlocks', id, fields: { ...subject, blocks } };
}
