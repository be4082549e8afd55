import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';

type OfferNavigation = Record<'openOffer' | 'resendOffer', (offerId: string) => void> & {
  answerMessage: (offerId?: string) => void;
};

export function useOfferNavigation(): OfferNavigation {
  const navigation = useNavigation<RootNavigation>();
  return {
    openOffer: (offerId) => navigation.navigate('Offer', { offerId }),
    answerMessage: (offerId) => navigation.navigate('Answer', { offerId }),
    resendOffer: (offerId) => navigation.popTo('Tabs', { screen: 'Share', params: { offerId } }),
  };
}
