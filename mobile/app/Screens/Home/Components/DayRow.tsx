import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { Touchable } from '@Components/Touchable';
import { HOME_TEXT } from '@Constants/Text/home';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { AWAY_TEXT } from '@Constants/Text/week';
import { RADIUS } from '@Constants/Theme';
import {
  formatDuration,
  formatTime,
  getDurationMin,
  getSessionPosition,
  type Interval,
  type ScheduleItem,
} from '@daylark/core';
import { useCompleteBlock, useSetBlockStatus } from '@Features/Events/useSetBlockStatus';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useRowStyles } from '@Features/Tasks/useRowStyles';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const TEXT = HOME_TEXT.agenda;

/** In points at the default font scale. */
const TIME_WIDTHS = { '24h': 50, '12h': 70 } as const;

function StartTime({ start, allDay }: { start: number; allDay?: boolean }): ReactElement {
  const user = useUser();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const timeText = start <= now ? TEXT.now : formatTime(start, user);
  return (
    <AppText
      variant="label"
      color="textMuted"
      style={{ width: TIME_WIDTHS[user.clockFormat] * fontScale }}
    >
      {allDay ? AWAY_TEXT.allDay : timeText}
    </AppText>
  );
}

export function GapRow({ gap }: { gap: Interval }): ReactElement {
  const rowStyles = useRowStyles();
  return (
    <View role="listitem" style={[rowStyles.row, styles.gap]}>
      <StartTime start={gap.start} />
      <View style={styles.edge} />
      <AppText variant="caption" color="success">
        {TEXT.gap(formatDuration(getDurationMin(gap)))}
      </AppText>
    </View>
  );
}

type ItemRowProps = { item: ScheduleItem; onOpen: (eventId: string) => void };

export function ItemRow({ item, onOpen }: ItemRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const { getAccent } = useTheme();
  const records = useRecords();
  const completeBlock = useCompleteBlock();
  const setBlockStatus = useSetBlockStatus();
  const { id, title, block, color, allDay, busy } = item;
  const isDone = block?.status === 'completed';
  const position = block && getSessionPosition(records, block);
  const details = [
    allDay ? busy && AWAY_TEXT.away : item.end > item.start && formatDuration(getDurationMin(item)),
    position && TASKS_TEXT.session(position).toLowerCase(),
  ].flatMap((text) => (text ? [preventLineBreaks(text)] : []));

  return (
    <View role="listitem" style={rowStyles.row}>
      <Touchable onPress={() => onOpen(id)} style={[rowStyles.content, styles.content]}>
        <StartTime start={item.start} allDay={allDay} />
        <View style={[styles.edge, { backgroundColor: getAccent(color) }]} />
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={isDone ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={[styles.title, isDone && rowStyles.doneTitle]}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {details.join(' · ')}
          </AppText>
        </View>
        <SyncMarker recordId={id} />
      </Touchable>
      {block && (
        <View style={styles.checkbox}>
          <Checkbox
            checked={isDone}
            color={color}
            label={TEXT.markSessionDone(title)}
            onChange={() => (isDone ? setBlockStatus(block, 'approved') : completeBlock(block))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { minHeight: 34 },
  content: { minHeight: 48 },
  edge: { width: 4, alignSelf: 'stretch', marginRight: 10, borderRadius: RADIUS.pill },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  title: { flexShrink: 1 },
  // Aligns the circle, which is inset in its target, with the screen margin.
  checkbox: { marginRight: -10 },
});
