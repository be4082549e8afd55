import { Button } from '@Components/Button';
import { SectionHeader } from '@Components/SectionHeader';
import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import { OfferCard } from '@Features/Offers/OfferCard';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAwaitingOffers } from '../hooks/useAwaitingOffers';
import { styles } from '../styles';

const MAX_OFFER_COUNT = 3;

export function AwaitingOffers(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const offers = useAwaitingOffers();
  if (offers.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={TEXT.phase.awaiting}
        right={
          <Button
            variant="text"
            size="small"
            label={TEXT.home.seeAll}
            aria-label={TEXT.home.seeAllLabel}
            onPress={() => navigation.navigate('Offers')}
            style={styles.sectionAction}
          />
        }
      />
      {offers.slice(0, MAX_OFFER_COUNT).map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </View>
  );
}
