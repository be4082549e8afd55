import { Card } from '@Components/Card';
import { ItemCard } from '@Components/ItemCard';
import { BOOKING_TEXT } from '@Constants/Text/bookingLinks';
import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import { SPACING } from '@Constants/Theme';
import { getEventInterval, type SlotOffer } from '@daylark/core';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { formatSlot } from '@Features/Planning/formatSlot';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSyncState } from '@Hooks/useSyncState';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHold, formatOfferCaption } from './formatOffer';
import { getOfferPhase, PHASE_APPEARANCES } from './offerPhase';
import { OptionPills } from './OptionPills';
import { useOfferNavigation } from './useOfferNavigation';
import { useOfferOptions } from './useOfferOptions';

/** A card while the offer awaits an answer, and a plain row afterwards. */
export function OfferCard({ offer }: { offer: SlotOffer }): ReactElement {
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const events = useRecordTable('event');
  const options = useOfferOptions(offer);
  const { openOffer } = useOfferNavigation();
  const showsSyncMarker = useSyncState(offer.id) !== 'synced';
  const phase = getOfferPhase(offer, now);
  const appearance = PHASE_APPEARANCES[phase];
  const event = offer.eventId ? events.get(offer.eventId) : undefined;
  const booking = useEventBooking(offer.eventId);

  function formatSubtitle(): string {
    if (phase === 'awaiting') return formatHold(offer, now, user) ?? TEXT.notHeld;
    if (!event) return TEXT.phase[phase];
    const slot = formatSlot(getEventInterval(event, user.timeZone), today, user);
    const status = booking ? BOOKING_TEXT.formatBookedBy(booking.guestName) : TEXT.phase[phase];
    return `${status} · ${slot}`;
  }

  const title = offer.label ?? event?.title ?? TEXT.unlabelled(options.length);
  const caption = formatOfferCaption(offer, now, user);

  if (phase !== 'awaiting') {
    return (
      <ItemCard
        plain
        {...appearance}
        title={title}
        subtitle={formatSubtitle()}
        caption={caption}
        right={<SyncMarker recordId={offer.id} />}
        onPress={() => openOffer(offer.id)}
      />
    );
  }

  return (
    <Card color={appearance.color} onPress={() => openOffer(offer.id)} style={styles.card}>
      <ItemCard {...appearance} title={title} subtitle={formatSubtitle()} caption={caption} />
      <OptionPills
        durationMin={offer.durationMin}
        options={options.filter(({ status }) => status !== 'past')}
      />
      {showsSyncMarker && (
        <View style={styles.syncMarker}>
          <SyncMarker recordId={offer.id} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  syncMarker: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
