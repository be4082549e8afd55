import { Banner } from '@Components/Banner';
import { BOOKING_LINKS_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useOpenPaywall } from '@Hooks/useOpenPaywall';
import { useRecordTable } from '@Hooks/useRecordTable';
import { selectIsPro } from '@Store/selectors';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The offline, failed-edit and expired-Pro banners. `style` applies to each. */
export function LinkNotices({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const isOnline = useIsOnline();
  const isPro = useAppSelector(selectIsPro);
  const hasLinks = useRecordTable('bookingLink').size > 0;
  const openPaywall = useOpenPaywall();

  return (
    <>
      {isOnline || !isPro ? (
        <SyncBanner style={style} />
      ) : (
        <Banner tone="warning" icon="cloud-off-outline" text={TEXT.offline} style={style} />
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
