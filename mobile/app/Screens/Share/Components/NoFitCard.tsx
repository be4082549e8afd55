import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import type { IconName } from '@Components/Icon';
import { Lark } from '@Components/Lark';
import { ListRow } from '@Components/ListRow';
import { SHARE_TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import { formatDuration, type QueryChange, suggestQueryChanges } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { formatRange, formatWindows } from '../formatPicker';
import type { SlotPicker } from '../hooks/useSlotPicker';

const TEXT = SHARE_TEXT.noFit;

function getCause({ days, search }: SlotPicker): keyof typeof TEXT.causes {
  const slots = days.flatMap((day) => day.slots);
  if (slots.length > 0) return slots.every((slot) => slot.isRecipientNight) ? 'night' : 'reserved';
  return days.every(({ range }) => range.end <= search.now) ? 'over' : 'busy';
}

function describeChange(
  change: QueryChange,
  { format }: SlotPicker,
): { icon: IconName; title: string } {
  switch (change.type) {
    case 'range': {
      const rangeText = formatRange(change.range, format);
      const title = TEXT.changeTo(
        change.range.preset === 'custom' ? rangeText : rangeText.toLowerCase(),
      );
      return { icon: 'calendar-arrow-right', title };
    }
    case 'duration':
      return {
        icon: 'timer-outline',
        title: TEXT.changeDuration(formatDuration(change.durationMin)),
      };
    case 'windows':
      return {
        icon: 'weather-sunset',
        title: TEXT.changeTo(formatWindows(change.windows).toLowerCase()),
      };
    case 'weekends':
      return { icon: 'calendar-weekend-outline', title: SHARE_TEXT.filters.weekends };
  }
}

export function NoFitCard({ picker }: { picker: SlotPicker }): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const { search, actions } = picker;
  const suggestions = useMemo(() => suggestQueryChanges(records, search), [records, search]);

  return (
    <Card label={TEXT.title} style={styles.card}>
      <View style={styles.header}>
        <Lark pose="sleeping" size={64} />
        <View style={styles.headerText}>
          <AppText role="heading" variant="bodyStrong">
            {TEXT.title}
          </AppText>
          <AppText variant="label" color="textMuted">
            {TEXT.causes[getCause(picker)](formatDuration(search.query.durationMin))}
          </AppText>
        </View>
      </View>
      {suggestions.map(({ change, query, slotCount }) => (
        <View key={change.type} style={styles.suggestion}>
          <ListRow
            {...describeChange(change, picker)}
            iconColor="primaryText"
            value={TEXT.slotCount(slotCount)}
            onPress={() => actions.updateQuery(query)}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  headerText: { flex: 1, gap: SPACING.xxs },
  suggestion: { borderTopWidth: 1, borderTopColor: colors.border },
}));
