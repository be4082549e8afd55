import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { ThemedRefreshControl } from '@Components/ThemedRefreshControl';
import { BOOKING_LINKS_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import { LinkNotices } from '@Features/Booking/LinkNotices';
import { usePollBookings } from '@Features/Booking/usePollBookings';
import { EventDetailsSheet } from '@Features/Events/EventDetailsSheet';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSync } from '@Hooks/useSync';
import { selectIsPro } from '@Store/selectors';
import type { ScreenProps } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { SectionList, View } from 'react-native';

import { BookingCard } from './Components/BookingCard';
import { LinkCard } from './Components/LinkCard';
import { type LinkSection, useLinkSections } from './hooks/useLinkSections';
import { styles } from './styles';

function renderSectionHeader({ section }: { section: LinkSection }): ReactElement {
  const itemCount = section.data.length;
  return (
    <>
      <View style={styles.row}>
        <SectionHeader
          title={TEXT.sections[section.key]}
          right={itemCount > 0 && String(itemCount)}
        />
      </View>
      {itemCount === 0 && (
        <View style={styles.row}>
          <EmptyState compact pose="sleeping" {...TEXT.noBookings} />
        </View>
      )}
    </>
  );
}

export function BookingLinksScreen({ navigation }: ScreenProps<'BookingLinks'>): ReactElement {
  const bottomInset = useBottomInset();
  const { syncRecords, isSyncing } = useSync();
  const isPro = useAppSelector(selectIsPro);
  const requirePro = useProGate();
  const linkCount = useRecordTable('bookingLink').size;
  const sections = useLinkSections();
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  usePollBookings(linkCount > 0);

  function createLink(): void {
    requirePro('bookingLinks', linkCount, () => navigation.navigate('BookingLinkEditor'));
  }

  return (
    <Screen
      scroll={false}
      title={TEXT.title}
      right={<IconButton icon="plus" label={TEXT.create} onPress={createLink} />}
    >
      <SectionList
        sections={sections}
        renderItem={({ item }) =>
          'slug' in item ? (
            <LinkCard link={item} />
          ) : (
            <BookingCard booking={item} onOpenEvent={setOpenEventId} />
          )
        }
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        refreshControl={
          <ThemedRefreshControl refreshing={isSyncing} onRefresh={() => void syncRecords()} />
        }
        ListHeaderComponent={<LinkNotices style={styles.row} />}
        ListEmptyComponent={
          <EmptyState
            title={TEXT.empty.title}
            text={TEXT.empty.text}
            actionLabel={isPro ? TEXT.empty.action : TEXT.empty.proAction}
            onAction={createLink}
          />
        }
      />
      <EventDetailsSheet eventId={openEventId} onClose={() => setOpenEventId(null)} />
    </Screen>
  );
}
