import { COMPACT_FONT_SCALE } from '@Constants/Theme';
import { formatDate, formatLongDate } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useWindowDimensions } from 'react-native';

/** The screen width, in points, that the header needs for each character of its title. */
const WIDTH_PER_CHARACTER = 22;

/** Today's date, abbreviated where the header would cut it off. */
export function useDateTitle(): string {
  const user = useUser();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const title = formatLongDate(today, user);
  const minWidth = title.length * WIDTH_PER_CHARACTER * Math.min(fontScale, COMPACT_FONT_SCALE);
  return width >= minWidth ? title : formatDate(today, user);
}
