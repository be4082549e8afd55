import { Checkbox } from '@Components/Checkbox';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { GOAL_TEXT as TEXT } from '@Constants/Text/goals';
import { SIZES, SPACING } from '@Constants/Theme';
import { type Block, toInterval } from '@daylark/core';
import { EventDetailsSheet } from '@Features/Events/EventDetailsSheet';
import { useSetBlockStatus } from '@Features/Events/useSetBlockStatus';
import { formatSlot } from '@Features/Planning/formatSlot';
import { useNow } from '@Hooks/useNow';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptySection } from './EmptySection';

type SessionRowProps = { session: Block; color: string; onOpen: () => void };

type GoalSessionsProps = { sessions: Block[]; color: string };

function SessionRow({ session, color, onOpen }: SessionRowProps): ReactElement {
  const now = useNow();
  const setBlockStatus = useSetBlockStatus();
  const interval = toInterval(session);
  const slotText = formatSlot(interval, useToday(), useUser());
  const isDone = session.status === 'completed';
  const openState = interval.end > now ? 'scheduled' : 'unmarked';

  return (
    <View style={styles.row}>
      {isDone || interval.start <= now ? (
        <Checkbox
          checked={isDone}
          color={color}
          label={TEXT.markSessionDone(slotText)}
          onChange={(isChecked) => setBlockStatus(session, isChecked ? 'completed' : 'approved')}
        />
      ) : (
        <View style={styles.icon}>
          <Icon name="calendar-clock-outline" color="textMuted" />
        </View>
      )}
      <View style={styles.content}>
        <ListRow
          title={slotText}
          subtitle={TEXT.sessionStates[isDone ? 'done' : openState]}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

export function GoalSessions({ sessions, color }: GoalSessionsProps): ReactElement {
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  return (
    <View role="group" aria-label={TEXT.sessions} style={styles.section}>
      <SectionHeader title={TEXT.sessions} />
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          color={color}
          onOpen={() => setOpenEventId(session.eventId)}
        />
      ))}
      {sessions.length === 0 && (
        <EmptySection icon="calendar-blank-outline" text={TEXT.noSessions} />
      )}
      <EventDetailsSheet eventId={openEventId} onClose={() => setOpenEventId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -10 },
  icon: { width: SIZES.touchTarget, alignItems: 'center' },
  content: { flex: 1 },
});
