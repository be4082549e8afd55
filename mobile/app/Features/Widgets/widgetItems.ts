import { APP_URL } from '@Constants/links';
import { WIDGETS_TEXT } from '@Constants/Text/widgets';
import type { ThemeColor } from '@Constants/Theme';
import {
  formatTimeRange,
  type ScheduleItem,
  toLocalDate,
  truncateText,
  type User,
  type WidgetColor,
  type WidgetItem,
} from '@daylark/core';
import { DARK_PALETTE, LIGHT_PALETTE } from '@Utils/createPalette';

import { getBlockPath, getCalendarPath } from './linkPaths';

/** In code points. No surface shows more, and the watch and live activity limit their payloads. */
const MAX_TITLE_LENGTH = 60;

export function toWidgetColor(color: ThemeColor): WidgetColor {
  return { light: LIGHT_PALETTE.getAccent(color), dark: DARK_PALETTE.getAccent(color) };
}

/** `item` as shown at `time`. An event on a hidden calendar keeps its time, but not its title. */
export function toWidgetItem(item: ScheduleItem, user: User, time: number): WidgetItem {
  const { id, start, end, block } = item;
  const isHidden = !item.visible && !block;
  const path = block
    ? getBlockPath(block, user.timeZone)
    : getCalendarPath(toLocalDate(Math.max(start, time), user.timeZone));
  return {
    id,
    title: isHidden ? WIDGETS_TEXT.hiddenTitle : truncateText(item.title, MAX_TITLE_LENGTH),
    start,
    end,
    timeText: item.allDay ? WIDGETS_TEXT.allDay : formatTimeRange(item, user),
    color: toWidgetColor(isHidden ? 'textMuted' : item.color),
    url: APP_URL + path,
    blockId: block?.id ?? null,
  };
}
