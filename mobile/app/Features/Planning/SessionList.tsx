import { AppText } from '@Components/AppText';
import { ItemCard } from '@Components/ItemCard';
import { Toggle } from '@Components/Toggle';
import { SPACING } from '@Constants/Theme';
import {
  formatTimeRange,
  type Interval,
  type LocalDate,
  type TimeFormatOptions,
} from '@daylark/core';
import type { AreaStyle } from '@Features/Life/hooks/useAreaStyle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSlot, formatSlotDate } from './formatSlot';

type SessionListProps<Session> = AreaStyle & {
  title: string;
  sessions: readonly Session[];
  selectedSessions: readonly Session[];
  today: LocalDate;
  timeFormat: TimeFormatOptions;
  onToggle: (session: Session) => void;
};

export function SessionList<Session extends Interval>(
  props: SessionListProps<Session>,
): ReactElement | null {
  const { title, sessions, selectedSessions, color, icon, today, timeFormat, onToggle } = props;
  if (sessions.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.list}>
      <AppText variant="label" color="textMuted">
        {title}
      </AppText>
      {sessions.map((session) => {
        const isSelected = selectedSessions.includes(session);
        return (
          <ItemCard
            key={session.start}
            dashed
            color={isSelected ? color : 'textMuted'}
            icon={icon}
            title={formatSlotDate(session, today, timeFormat)}
            subtitle={formatTimeRange(session, timeFormat)}
            right={
              <Toggle
                label={formatSlot(session, today, timeFormat)}
                value={isSelected}
                onChange={() => onToggle(session)}
              />
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
