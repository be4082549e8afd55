import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { ANSWER_TEXT } from '@Constants/Text/answer';
import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { useOfferNavigation } from '@Features/Offers/useOfferNavigation';
import { useHasLargeText } from '@Features/Sharing/hooks/useHasLargeText';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

export function HistoryButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <IconButton
      icon="history"
      label={OFFERS_TEXT.history.title}
      onPress={() => navigation.navigate('Offers')}
    />
  );
}

export function AnswerButton(): ReactElement {
  const { answerMessage } = useOfferNavigation();
  return (
    <IconButton
      icon="message-reply-text-outline"
      label={ANSWER_TEXT.title}
      onPress={answerMessage}
    />
  );
}

export function LinksButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { title, shortTitle } = BOOKING_LINKS_TEXT;
  const openLinks = (): void => navigation.navigate('BookingLinks');
  if (useHasLargeText())
    return <IconButton icon="link-variant" label={title} onPress={openLinks} />;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="link-variant"
      label={shortTitle}
      aria-label={title}
      onPress={openLinks}
    />
  );
}
