import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { ItemCard } from '@Components/ItemCard';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { SPACING } from '@Constants/Theme';
import { getBlockSubject, type ScheduleItem, truncateText } from '@daylark/core';
import { formatItemTime } from '@Features/Events/formatScheduleItem';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { formatSessionProgress } from '@Features/Tasks/formatSessionProgress';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_LOCATION_LENGTH = 24;

type AgendaItemCardProps = {
  item: ScheduleItem;
  countdown: string | null;
  dashed?: boolean;
  onOpen: (eventId: string) => void;
};

export function AgendaItemCard({
  item,
  countdown,
  dashed,
  onOpen,
}: AgendaItemCardProps): ReactElement {
  const records = useRecords();
  const user = useUser();
  // On a narrow screen, a countdown beside the title would leave the title a word per line.
  const isNarrow = useIsNarrowScreen();
  const caption = [isNarrow && countdown, item.block && formatSessionProgress(records, item.block)]
    .filter(Boolean)
    .join(' · ');
  const location = item.event?.location;
  const locationText = location ? ` · ${truncateText(location, MAX_LOCATION_LENGTH)}` : '';
  const area = item.block && getBlockSubject(records, item.block).area;

  return (
    <ItemCard
      color={item.color}
      icon={area ? AREA_ICON_NAMES[area.icon] : 'calendar-blank'}
      title={item.title}
      subtitle={formatItemTime(item, user) + locationText}
      caption={caption}
      dashed={dashed}
      onPress={() => onOpen(item.id)}
      right={
        <View style={styles.status}>
          {countdown && !isNarrow ? (
            <View style={styles.countdown}>
              <Icon name="timer-outline" size={16} color="textMuted" />
              <AppText variant="label" color="textMuted" style={styles.countdownText}>
                {countdown}
              </AppText>
            </View>
          ) : null}
          <SyncMarker recordId={item.id} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: SPACING.xs },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  countdownText: { flexShrink: 1 },
});
