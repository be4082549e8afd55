import { type Edit, type Interval, toInstantRange } from '@daylark/core';
import { createId } from '@Utils/createId';

export function createScheduleEdit(
  subject: { taskId: string; keepsExisting?: boolean } | { goalId: string },
  slots: readonly Interval[],
): Extract<Edit, { type: 'scheduleBlocks' }> {
  const id = createId();
  const blocks = slots.map((slot, index) => ({
    id: index === 0 ? id : createId(),
    ...toInstantRange(slot),
  }));
  return { type: 'scheduleBlocks', id, fields: { ...subject, blocks } };
}
