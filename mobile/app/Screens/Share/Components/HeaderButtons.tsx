import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SHARE_TEXT } from '@Constants/Text/share';
import { useHasLargeText } from '@Features/Sharing/hooks/useHasLargeText';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

type ViewButtonsProps = { showsTimeline: boolean; onChange: (showsTimeline: boolean) => void };

export function ViewButtons({ showsTimeline, onChange }: ViewButtonsProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <>
      <IconButton
        icon="history"
        label={OFFERS_TEXT.history.title}
        onPress={() => navigation.navigate('Offers')}
      />
      <IconButton
        icon={showsTimeline ? 'format-list-bulleted' : 'view-week-outline'}
        label={showsTimeline ? SHARE_TEXT.showList : SHARE_TEXT.showTimeline}
        onPress={() => onChange(!showsTimeline)}
      />
    </>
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
