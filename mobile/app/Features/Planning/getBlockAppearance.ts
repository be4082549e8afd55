import type { IconName } from '@Components/Icon';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import type { ThemeColor } from '@Constants/Theme';
import { type Block, getBlockSubject, type RecordSet } from '@daylark/core';

type BlockAppearance = { title: string; icon: IconName; color: ThemeColor };

export function getBlockAppearance(
  records: RecordSet,
  block: Partial<Pick<Block, 'taskId' | 'goalId' | 'eventId'>>,
): BlockAppearance {
  const { title, area } = getBlockSubject(records, block);
  return area
    ? { title, icon: AREA_ICON_NAMES[area.icon], color: area.color }
    : { title, icon: 'calendar-blank', color: 'accentBlue' };
}
