import type { IconName } from '@Components/Icon';
import type { BlockStatus, ScheduleItem } from '@daylark/core';
import type { Palette } from '@Utils/createPalette';

const STATUS_ICONS: Partial<Record<BlockStatus, IconName>> = {
  completed: 'check-circle',
  missed: 'clock-alert-outline',
};

/** A busy event has the strongest fill, and a block, which also has an outline, the faintest. */
export function getItemFill(item: ScheduleItem, { getTint }: Palette): string {
  return item.block ? getTint(item.color) : getTint(item.color, item.busy ? 0.26 : 0.15);
}

export function getStatusIcon({ block, event }: ScheduleItem): IconName | undefined {
  if (event?.writeStatus === 'failed') return 'alert-circle';
  return block ? STATUS_ICONS[block.status] : undefined;
}
