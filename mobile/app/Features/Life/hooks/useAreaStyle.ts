import type { IconName } from '@Components/Icon';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { AREA_COLORS, getItemArea } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';

export type AreaStyle = { color: string; icon: IconName };

/** The colour and icon of the area that holds a task or a goal. */
export function useAreaStyle(item: { boardId: string } | null): AreaStyle {
  const tables = { area: useRecordTable('area'), board: useRecordTable('board') };
  const area = item && getItemArea(tables, item);
  return { color: area?.color ?? AREA_COLORS[0], icon: AREA_ICON_NAMES[area?.icon ?? 'personal'] };
}
