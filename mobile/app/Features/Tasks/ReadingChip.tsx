import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import {
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatZoneTime,
  getDueDate,
  isDateOnly,
} from '@daylark/core';
import { useRepeatText } from '@Features/Repeats/useRepeatText';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QuickTask, ReadField } from './useQuickAdd';

const ICONS = {
  due: 'calendar-blank',
  estimateMin: 'timer-outline',
  recurrence: 'repeat',
} as const;

/** What the typed words gave for `field`. A tap returns them to the title. */
export function ReadingChip({
  task,
  field,
}: {
  task: QuickTask;
  field: ReadField;
}): ReactElement | null {
  const user = useUser();
  const today = useToday();
  const { due, estimateMin, recurrence, namedTimeZone } = task.reading;
  const repeatText = useRepeatText(recurrence, due ?? today);
  const dueTime = field === 'due' && due && !isDateOnly(due) ? Date.parse(due) : null;
  const dueParts = [
    due && formatRelativeDate(getDueDate(due, user.timeZone), today, user),
    dueTime && formatTime(dueTime, user),
  ];
  const label = {
    due: dueParts.filter(Boolean).join(', '),
    estimateMin: estimateMin && formatDuration(estimateMin),
    recurrence: repeatText,
  }[field];
  if (!label) return null;

  return (
    <>
      <Chip
        removable
        icon={ICONS[field]}
        label={label}
        aria-label={QUICK_ADD_TEXT.remove(label)}
        onPress={() => task.removeField(field)}
      />
      {dueTime && namedTimeZone ? (
        <AppText variant="caption" color="textMuted" style={styles.zoneTime}>
          {formatZoneTime(dueTime, namedTimeZone, user)}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ zoneTime: { alignSelf: 'center' } });
