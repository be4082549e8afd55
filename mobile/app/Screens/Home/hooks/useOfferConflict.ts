import { listOfferOptions, type OfferOption, type SlotOffer } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Hooks/usePreference';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

import { useAwaitingOffers } from './useAwaitingOffers';

type OfferConflict = {
  offer: SlotOffer;
  option: OfferOption;
  freeOptionCount: number;
  /** Hides the offer's current conflicts on this phone. A later conflict shows again. */
  dismissConflict: () => void;
};

const NO_KEYS: string[] = [];

/** The first undismissed overlap between an awaiting offer and a busy item. */
export function useOfferConflict(): OfferConflict | null {
  const records = useRecords();
  const now = useNow();
  const offers = useAwaitingOffers();
  const [dismissedKeys, setDismissedKeys] = usePreference('dismissedOfferConflicts', NO_KEYS);

  const conflicts = useMemo(
    () =>
      offers.flatMap((offer) => {
        const options = listOfferOptions(records, offer, now).filter(
          ({ status }) => status !== 'past',
        );
        const freeOptionCount = options.filter(({ status }) => status === 'free').length;
        return options.flatMap((option) =>
          option.conflicts.map(({ id }) => ({
            key: `${offer.id}/${option.start}/${id}`,
            offer,
            option,
            freeOptionCount,
          })),
        );
      }),
    [records, offers, now],
  );

  const conflict = conflicts.find(({ key }) => !dismissedKeys.includes(key));
  if (!conflict) return null;
  return {
    ...conflict,
    dismissConflict: () =>
      setDismissedKeys(
        conflicts
          .filter(({ key, offer }) => offer === conflict.offer || dismissedKeys.includes(key))
          .map(({ key }) => key),
      ),
  };
}
