import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { ANSWER_TEXT } from '@Constants/Text/answer';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import type { SlotOffer } from '@daylark/core';
import { GuestRow } from '@Features/Booking/GuestRow';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { usePollBookings } from '@Features/Booking/usePollBookings';
import { useScheduleItem } from '@Features/Events/useScheduleItem';
import { BookedEventCard } from '@Features/Offers/BookedEventCard';
import { OfferLinkBanner } from '@Features/Offers/OfferLinkBanner';
import { getOfferPhase } from '@Features/Offers/offerPhase';
import { useHasLiveLink } from '@Features/Offers/useHasLiveLink';
import { useOfferNavigation } from '@Features/Offers/useOfferNavigation';
import { useOfferOptions } from '@Features/Offers/useOfferOptions';
import { MessageBubble } from '@Features/Sharing/MessageBubble';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { useFirstSuccess } from '@Hooks/useFirstSuccess';
import { useNow } from '@Hooks/useNow';
import { useSync } from '@Hooks/useSync';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAcceptance } from '../hooks/useAcceptance';
import { useOfferActions } from '../hooks/useOfferActions';
import { styles } from '../styles';
import { AcceptSheet } from './AcceptSheet';
import { ConfirmationButton } from './ConfirmationButton';
import { HoldCard } from './HoldCard';
import { OfferHeader } from './OfferHeader';
import { OptionCard } from './OptionCard';
import { SuggestedTimeSheet } from './SuggestedTimeSheet';

const TEXT = OFFERS_TEXT.offer;

type OfferDetailsProps = { offer: SlotOffer; onFirstAcceptance: (eventId: string) => void };

export function OfferDetails({ offer, onFirstAcceptance }: OfferDetailsProps): ReactElement {
  const { syncRecords, isSyncing } = useSync();
  const { resendOffer, answerMessage } = useOfferNavigation();
  const { closeOffer, reopenOffer, deleteOffer, undoAcceptance } = useOfferActions(offer);
  const options = useOfferOptions(offer);
  const recordSuccess = useFirstSuccess('Booking');
  const acceptance = useAcceptance(offer, options, (eventId) => {
    if (recordSuccess()) return onFirstAcceptance(eventId);
    showNotice({
      text: OFFERS_TEXT.success.title,
      actionLabel: TEXT.undo,
      onAction: () => undoAcceptance(eventId),
    });
  });
  const bookedItem = useScheduleItem(offer.eventId);
  const phase = getOfferPhase(offer, useNow());
  const isAwaiting = phase === 'awaiting';
  const hasFreeOption = options.some(({ status }) => status === 'free');
  const canAccept = isAwaiting && hasFreeOption;
  const booking = useEventBooking(offer.eventId);
  const hasLiveLink = useHasLiveLink(offer) && canAccept;
  usePollBookings(hasLiveLink);

  const footer = phase !== 'accepted' && (
    <View style={styles.actions}>
      {isAwaiting && (
        <Button variant="secondary" label={TEXT.close} onPress={closeOffer} style={styles.action} />
      )}
      {phase === 'closed' && hasFreeOption && (
        <Button
          variant="secondary"
          label={TEXT.reopen}
          onPress={reopenOffer}
          style={styles.action}
        />
      )}
      <Button
        variant={canAccept ? 'secondary' : 'primary'}
        icon="send-outline"
        label={OFFERS_TEXT.sendAgain}
        onPress={() => resendOffer(offer.id)}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen
      title={TEXT.title}
      right={
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={TEXT.delete}
          onPress={deleteOffer}
        />
      }
      footer={footer}
      refreshing={isSyncing}
      onRefresh={() => void syncRecords()}
    >
      <SyncBanner />
      <OfferHeader offer={offer} />
      {bookedItem ? (
        <View style={styles.section}>
          <SectionHeader title={TEXT.booking} />
          <BookedEventCard item={bookedItem} />
          {booking ? (
            <Card style={styles.settingsCard}>
              <GuestRow booking={booking} />
            </Card>
          ) : (
            <ConfirmationButton offer={offer} slot={bookedItem} />
          )}
        </View>
      ) : (
        <View style={styles.section}>
          {isAwaiting && !hasFreeOption && <Banner tone="warning" text={TEXT.noneFree} />}
          {canAccept && <OfferLinkBanner offer={offer} />}
          {offer.status === 'open' && (
            <Button
              variant="secondary"
              icon="message-reply-text-outline"
              label={ANSWER_TEXT.offerEntry}
              onPress={() => answerMessage(offer.id)}
            />
          )}
          <SectionHeader title={canAccept ? TEXT.question : TEXT.offeredTimes} />
          {options.map((option) => (
            <OptionCard
              key={option.start}
              offer={offer}
              option={option}
              onPick={acceptance.openForm}
            />
          ))}
          {offer.status === 'open' && (
            <Button
              variant="text"
              size="small"
              icon="calendar-edit"
              label={OFFERS_TEXT.suggestion.open}
              onPress={acceptance.openSuggestionForm}
            />
          )}
        </View>
      )}
      {isAwaiting && <HoldCard offer={offer} />}
      <View style={styles.section}>
        <SectionHeader title={TEXT.message} />
        <MessageBubble text={offer.message} />
      </View>
      <AcceptSheet offer={offer} acceptance={acceptance} />
      <SuggestedTimeSheet offer={offer} acceptance={acceptance} />
    </Screen>
  );
}
