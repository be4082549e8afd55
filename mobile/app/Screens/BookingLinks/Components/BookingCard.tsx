import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { ItemCard } from '@Components/ItemCard';
import { BOOKING_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import { type Booking, toInterval } from '@daylark/core';
import { formatSlot } from '@Features/Planning/formatSlot';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCancelBooking } from '../hooks/useCancelBooking';
import { isBookingUpcoming } from '../hooks/useLinkSections';
import { styles } from '../styles';

type BookingCardProps = { booking: Booking; onOpenEvent: (eventId: string) => void };

export function BookingCard({ booking, onOpenEvent }: BookingCardProps): ReactElement {
  const { guestName, guestEmail, linkId, eventId } = booking;
  const cancelBooking = useCancelBooking();
  const links = useRecordTable('bookingLink');
  // A booking outlives its event when the calendar is disconnected or a past event is deleted.
  const hasEvent = useRecordTable('event').has(eventId);
  const slotText = formatSlot(toInterval(booking), useToday(), useUser());
  const isUpcoming = isBookingUpcoming(booking, useNow());
  const isCancelled = booking.status === 'cancelled';
  const source = links.get(linkId)?.offerId ? TEXT.offerLink : booking.title;

  return (
    <View role="group" aria-label={guestName}>
      <ItemCard
        plain
        color={isUpcoming ? 'success' : 'textMuted'}
        icon={isCancelled ? 'account-cancel-outline' : 'account-check-outline'}
        title={guestName}
        subtitle={slotText}
        caption={[isCancelled && TEXT.cancelledStatus, source].filter(Boolean).join(' · ')}
        right={<SyncMarker recordId={booking.id} />}
        onPress={hasEvent ? () => onOpenEvent(eventId) : undefined}
      >
        <View style={[styles.actions, styles.guestRow]}>
          <Icon name="email-outline" size={16} color="textMuted" />
          <AppText
            selectable
            numberOfLines={1}
            variant="caption"
            color="textMuted"
            style={styles.email}
          >
            {guestEmail}
          </AppText>
          {isUpcoming && (
            <Button
              variant="secondary"
              size="small"
              label={TEXT.cancel}
              aria-label={TEXT.formatCancelLabel(guestName)}
              onPress={() => void cancelBooking(booking, slotText)}
            />
          )}
        </View>
      </ItemCard>
    </View>
  );
}
