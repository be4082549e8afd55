import type { IconName } from '@Components/Icon';
import type { BlockStatus, ScheduleItem } from '@daylark/core';
import { blendColors } from '@Utils/color';
import type { Palette } from '@Utils/createPalette';

const STATUS_ICONS: Partial<Record<BlockStatus, IconName>> = {
  completed: 'check-circle',
  missed: 'clock-alert-outline',
};

export const DUE_ICON: IconName = 'flag-checkered';

/** A block is tinted. An event is neutral, and fainter when it leaves its time free. */
export function getItemFill(item: ScheduleItem, { colors, getTint }: Palette): string {
  if (item.block) return getTint(item.color);
  return item.busy ? colors.surface : blendColors(colors.background, colors.surface, 0.5);
}

export function getStatusIcon({ block, event }: ScheduleItem): IconName | undefined {
  if (event?.writeStatus === 'failed') return 'alert-circle';
  return block ? STATUS_ICONS[block.status] : undefined;
}
