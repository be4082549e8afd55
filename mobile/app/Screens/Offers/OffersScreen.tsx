import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { ThemedRefreshControl } from '@Components/ThemedRefreshControl';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import type { SlotOffer } from '@daylark/core';
import { OfferCard } from '@Features/Offers/OfferCard';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useSync } from '@Hooks/useSync';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { type OfferSection, useOfferSections } from './hooks/useOfferSections';
import { styles } from './styles';

const TEXT = OFFERS_TEXT.history;

function renderOffer({ item }: { item: SlotOffer }): ReactElement {
  return (
    <View style={styles.row}>
      <OfferCard offer={item} />
    </View>
  );
}

function renderSectionHeader({ section }: { section: OfferSection }): ReactElement {
  return (
    <View style={styles.row}>
      <SectionHeader title={section.title} right={String(section.data.length)} />
    </View>
  );
}

export function OffersScreen({ navigation }: ScreenProps<'Offers'>): ReactElement {
  const bottomInset = useBottomInset();
  const { syncRecords, isSyncing } = useSync();
  const sections = useOfferSections();

  return (
    <Screen scroll={false} title={TEXT.title}>
      <SectionList
        sections={sections}
        renderItem={renderOffer}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        initialNumToRender={10}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        refreshControl={
          <ThemedRefreshControl refreshing={isSyncing} onRefresh={() => void syncRecords()} />
        }
        ListHeaderComponent={<SyncBanner style={styles.row} />}
        ListEmptyComponent={
          <EmptyState
            pose="listening"
            title={TEXT.emptyTitle}
            text={TEXT.emptyText}
            actionLabel={TEXT.emptyAction}
            onAction={() => navigation.popTo('Tabs', { screen: 'Share' })}
          />
        }
      />
    </Screen>
  );
}
