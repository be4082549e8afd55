import { APP_URL } from '@Constants/links';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { WIDGETS_TEXT } from '@Constants/Text/widgets';
import type { ThemeColor } from '@Constants/Theme';
import {
  formatTimeRange,
  getSessionPosition,
  type RecordSet,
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

/** Appends to the title of a task's session what is left after it, within the title's limit. */
export function addSessionLabel(records: RecordSet, item: ScheduleItem): ScheduleItem {
  const position = item.block && getSessionPosition(records, item.block);
  if (!position?.minutesAfter) return item;
  const suffix = ` · ${TASKS_TEXT.leftAfter(position.minutesAfter)}`;
  return { ...item, title: truncateText(item.title, MAX_TITLE_LENGTH - suffix.length) + suffix };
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
