import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Screen } from '@Components/Screen';
import { SuccessView } from '@Components/SuccessView';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { type ScheduleItem, type SlotOffer, toLocalDate } from '@daylark/core';
import { truncateName } from '@Features/Offers/formatOffer';
import { useOfferNavigation } from '@Features/Offers/useOfferNavigation';
import { useOverlappingOffers } from '@Features/Offers/useOverlappingOffers';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOfferActions } from '../hooks/useOfferActions';
import { styles } from '../styles';
import { BookedEventCard } from './BookedEventCard';
import { ConfirmationButton } from './ConfirmationButton';

const TEXT = OFFERS_TEXT.success;

type AcceptSuccessProps = { offer: SlotOffer; item: ScheduleItem };

export function AcceptSuccess({ offer, item }: AcceptSuccessProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { resendOffer } = useOfferNavigation();
  const { undoAcceptance } = useOfferActions(offer);
  const date = toLocalDate(item.start, useUser().timeZone);
  const progress = useWriteProgress([item.id]);
  const overlappingOffers = useOverlappingOffers(item, offer.id);
  const savedText = progress ? formatWriteProgress(TEXT.subject, progress) : '';
  const text = offer.slots.length > 1 ? `${savedText} ${TEXT.released}` : savedText;

  return (
    <Screen
      title={OFFERS_TEXT.offer.title}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={TEXT.viewCalendar}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date } })}
            style={styles.action}
          />
          <Button label={TEXT.done} onPress={() => navigation.goBack()} style={styles.action} />
        </View>
      }
    >
      <SuccessView title={TEXT.title} text={text}>
        <BookedEventCard item={item} />
        {overlappingOffers.map(({ id, label }) => (
          <Banner
            key={id}
            tone="warning"
            icon="account-multiple-outline"
            text={TEXT.alsoOffered(truncateName(label ?? OFFERS_TEXT.someoneElse))}
            actionLabel={OFFERS_TEXT.sendAgain}
            onAction={() => resendOffer(id)}
          />
        ))}
        <View style={styles.centeredActions}>
          <ConfirmationButton offer={offer} slot={item} />
          <Button
            variant="text"
            size="small"
            icon="undo"
            label={OFFERS_TEXT.offer.undo}
            onPress={undoAcceptance}
          />
        </View>
      </SuccessView>
    </Screen>
  );
}
