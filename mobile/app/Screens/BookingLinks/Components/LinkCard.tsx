import { Button } from '@Components/Button';
import { ItemCard } from '@Components/ItemCard';
import { Toggle } from '@Components/Toggle';
import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { type BookingLink, formatDuration } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useAppSelector } from '@Hooks/useAppSelector';
import { selectIsPro } from '@Store/selectors';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatWeekdays } from '../formatWeekdays';
import { useLinkActions } from '../hooks/useLinkActions';
import { styles } from '../styles';

const TEXT = BOOKING_LINKS_TEXT.link;

export function LinkCard({ link }: { link: BookingLink }): ReactElement {
  const { copyLink, shareLink, openEditor, setActive } = useLinkActions(link);
  const isActive = useAppSelector(selectIsPro) && link.active;
  const isPublished = link.slug !== '';
  const statusText = isActive ? TEXT.active : TEXT.inactive;

  return (
    <View role="group" aria-label={link.title} style={styles.row}>
      <ItemCard
        color={isActive ? 'primaryText' : 'textMuted'}
        icon={isActive ? 'link-variant' : 'link-variant-off'}
        title={link.title}
        subtitle={`${formatDuration(link.durationMin)} · ${formatWeekdays(link.hours)}`}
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
      </ItemCard>
    </View>
  );
}
