import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SPACING } from '@Constants/Theme';
import { type ScheduleItem, toLocalDate } from '@daylark/core';
import { SavedScreen } from '@Features/Events/SavedScreen';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookedEventCard } from './BookedEventCard';
import { truncateName } from './formatOffer';
import { useOfferNavigation } from './useOfferNavigation';
import { useOverlappingOffers } from './useOverlappingOffers';

const TEXT = OFFERS_TEXT.success;

type BookedScreenProps = {
  title: string;
  item: ScheduleItem;
  /** Follows the sentence that says where the event was saved. */
  note: string | null;
  /** The button that tells the other person. */
  replyButton: ReactNode;
  onUndo: () => void;
};

/** The result of accepting a time, from an offer or from a message. */
export function BookedScreen({
  title,
  item,
  note,
  replyButton,
  onUndo,
}: BookedScreenProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { resendOffer } = useOfferNavigation();
  const date = toLocalDate(item.start, useUser().timeZone);
  const progress = useWriteProgress([item.id]);
  const overlappingOffers = useOverlappingOffers(item, '');
  const savedText = progress && formatWriteProgress(TEXT.subject, progress);

  return (
    <SavedScreen
      screenTitle={title}
      date={date}
      onDone={navigation.goBack}
      title={TEXT.title}
      text={[savedText, note].filter(Boolean).join(' ')}
    >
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
      <View style={styles.links}>
        {replyButton}
        <Button
          variant="text"
          size="small"
          icon="undo"
          label={OFFERS_TEXT.offer.undo}
          onPress={onUndo}
        />
      </View>
    </SavedScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
