import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { TextField } from '@Components/Fields/TextField';
import { Screen } from '@Components/Screen';
import { SuccessView } from '@Components/SuccessView';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { INPUT_LIMITS, isOfferHeld } from '@daylark/core';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { usePollBookings } from '@Features/Booking/usePollBookings';
import { OfferCard } from '@Features/Offers/OfferCard';
import { OfferLinkBanner } from '@Features/Offers/OfferLinkBanner';
import { useHasLiveLink } from '@Features/Offers/useHasLiveLink';
import { actionStyles } from '@Features/Sharing/actionStyles';
import { useSentTitle } from '@Features/Sharing/hooks/useSentTitle';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useNow } from '@Hooks/useNow';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SentSlotsCard } from './Components/SentSlotsCard';
import { useSentOffer } from './hooks/useSentOffer';

const TEXT = SLOT_MESSAGE_TEXT.sent;

export function OfferSentScreen({ navigation, route }: ScreenProps<'OfferSent'>): ReactElement {
  // A deep link can omit the params.
  const { offerId, method: methodParam } = { ...route.params };
  const method = methodParam === 'copy' ? 'copy' : 'share';
  const { offer, label, setLabel, saveLabel, undoSend, isUndoing } = useSentOffer(offerId);
  const now = useNow();
  const isOnline = useIsOnline();
  const getSentTitle = useSentTitle();
  const hasLiveLink = useHasLiveLink(offer);
  const booking = useEventBooking(offer?.eventId ?? null);
  usePollBookings(hasLiveLink);
  const openShare = (): void => navigation.popTo('Tabs', { screen: 'Share' });

  if (!offer) {
    return (
      <Screen title={TEXT.screenTitle}>
        <EmptyState
          title={TEXT.missingTitle}
          text={TEXT.missingText}
          actionLabel={TEXT.missingAction}
          onAction={openShare}
        />
      </Screen>
    );
  }

  const holdState = TEXT.formatHoldState(isOfferHeld(offer, now), offer.slots.length);
  const onlineText = hasLiveLink && method === 'share' ? TEXT.linkText : TEXT.texts[method];
  const nextStep = isOnline ? onlineText : TEXT.offlineText;
  const isBooked = offer.status === 'accepted';
  const sentTitle = getSentTitle(method);

  return (
    <Screen
      title={TEXT.screenTitle}
      right={<SyncMarker recordId={offerId} />}
      footer={
        <View style={actionStyles.row}>
          {undoSend && (
            <Button
              variant="secondary"
              icon="undo"
              label={TEXT.undo}
              loading={isUndoing}
              onPress={() => void undoSend()}
              style={actionStyles.secondary}
            />
          )}
          <Button
            label={TEXT.done}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            style={actionStyles.primary}
          />
        </View>
      }
    >
      <SuccessView
        title={isBooked ? TEXT.bookedTitle : sentTitle}
        text={isBooked ? TEXT.formatBooked(booking?.guestName) : `${holdState} ${nextStep}`}
      >
        {isBooked ? <OfferCard offer={offer} /> : <SentSlotsCard offer={offer} />}
        {!hasLiveLink && <OfferLinkBanner offer={offer} />}
        <TextField
          label={TEXT.label}
          placeholder={TEXT.labelPlaceholder}
          value={label}
          maxLength={INPUT_LIMITS.personNameLength}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChange={setLabel}
          onBlur={saveLabel}
        />
        <Button variant="text" size="small" label={TEXT.sendAnother} onPress={openShare} />
      </SuccessView>
    </Screen>
  );
}
