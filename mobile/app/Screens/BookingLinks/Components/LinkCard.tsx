import { Button } from '@Components/Button';
import { ItemCard } from '@Components/ItemCard';
import { Toggle } from '@Components/Toggle';
import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { formatWeekdays } from '@Constants/Text/week';
import { type BookingLink, formatDuration, WEEKDAYS, type WeeklyHours } from '@daylark/core';
import { useIsBookingSuspended } from '@Features/Booking/useIsBookingSuspended';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useAppSelector } from '@Hooks/useAppSelector';
import { selectIsPro } from '@Store/selectors';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLinkActions } from '../hooks/useLinkActions';
import { styles } from '../styles';
import { CancelAllButton } from './CancelAllButton';

const TEXT = BOOKING_LINKS_TEXT.link;

function formatDays(hours: WeeklyHours): string {
  const weekdays = WEEKDAYS.filter((weekday) => hours[weekday]?.length);
  return weekdays.length > 0 ? formatWeekdays(weekdays) : TEXT.noDays;
}

export function LinkCard({ link }: { link: BookingLink }): ReactElement {
  const { copyLink, shareLink, openEditor, setActive } = useLinkActions(link);
  const isActive = useAppSelector(selectIsPro) && link.active;
  const isPublished = link.slug !== '';
  const isSuspended = useIsBookingSuspended();
  const statusText = isActive && !isSuspended ? TEXT.active : TEXT.inactive;

  return (
    <View role="group" aria-label={link.title} style={styles.row}>
      <ItemCard
        plain
        color={isActive ? 'primaryText' : 'textMuted'}
        icon={isActive ? 'link-variant' : 'link-variant-off'}
        title={link.title}
        subtitle={`${formatDuration(link.durationMin)} · ${formatDays(link.hours)}`}
        caption={isPublished ? statusText : TEXT.unpublished}
        right={
          <Toggle
            label={TEXT.formatToggleLabel(link.title)}
            value={isActive}
            onChange={setActive}
          />
        }
        onPress={openEditor}
      >
        <View style={styles.actions}>
          <Button
            variant={isActive ? 'primary' : 'secondary'}
            size="small"
            icon="content-copy"
            label={TEXT.copy}
            disabled={!isPublished}
            onPress={() => void copyLink()}
            style={styles.action}
          />
          <Button
            variant="secondary"
            size="small"
            label={TEXT.share}
            disabled={!isPublished}
            onPress={shareLink}
            style={styles.action}
          />
          <Button
            variant="secondary"
            size="small"
            label={TEXT.edit}
            onPress={openEditor}
            style={styles.action}
          />
          <SyncMarker recordId={link.id} />
        </View>
        <CancelAllButton link={link} />
      </ItemCard>
    </View>
  );
}
