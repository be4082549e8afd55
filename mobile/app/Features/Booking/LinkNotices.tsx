import { Banner } from '@Components/Banner';
import { BOOKING_LINKS_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useOpenPaywall } from '@Hooks/useOpenPaywall';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import { selectIsPro } from '@Store/selectors';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { OwnerNameSheet } from './OwnerNameSheet';
import { useIsBookingSuspended } from './useIsBookingSuspended';

/** The banners that concern every link. `style` applies to each. */
export function LinkNotices({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const isOnline = useIsOnline();
  const isPro = useAppSelector(selectIsPro);
  const hasLinks = useRecordTable('bookingLink').size > 0;
  const openPaywall = useOpenPaywall();
  const { name } = useUser();
  const [isAskingName, setIsAskingName] = useState(false);
  const navigation = useNavigation<RootNavigation>();
  const isSuspended = useIsBookingSuspended();

  return (
    <>
      {isOnline || !isPro ? (
        <SyncBanner style={style} />
      ) : (
        <Banner tone="warning" icon="cloud-off-outline" text={TEXT.offline} style={style} />
      )}
      {hasLinks && isPro && !name && (
        <Banner
          tone="warning"
          icon="account-question-outline"
          text={TEXT.ownerName.missing}
          actionLabel={TEXT.ownerName.add}
          onAction={() => setIsAskingName(true)}
          style={style}
        />
      )}
      <OwnerNameSheet visible={isAskingName && !name} onClose={() => setIsAskingName(false)} />
      {hasLinks && isPro && isSuspended && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          text={TEXT.suspended}
          actionLabel={TEXT.reviewCalendars}
          onAction={() => navigation.navigate('CalendarAccounts')}
          style={style}
        />
      )}
      {hasLinks && !isPro && (
        <Banner
          tone="warning"
          icon="link-variant-off"
          text={TEXT.proEnded}
          actionLabel={TEXT.renew}
          onAction={() => openPaywall('bookingLinks')}
          style={style}
        />
      )}
    </>
  );
}
