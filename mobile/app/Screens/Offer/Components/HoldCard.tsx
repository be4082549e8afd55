import { Card } from '@Components/Card';
import { SwitchRow } from '@Components/SwitchRow';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import type { SlotOffer } from '@daylark/core';
import { formatHold } from '@Features/Offers/formatOffer';
import { HOLD_ICON } from '@Features/Offers/offerPhase';
import { useSetOfferHeld } from '@Features/Offers/useSetOfferHeld';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { styles } from '../styles';

const TEXT = OFFERS_TEXT.hold;

export function HoldCard({ offer }: { offer: SlotOffer }): ReactElement {
  const setHeld = useSetOfferHeld(offer.id);
  const holdText = formatHold(offer, useNow(), useUser());

  return (
    <Card style={styles.settingsCard}>
      <SwitchRow
        icon={HOLD_ICON}
        title={TEXT.title}
        subtitle={holdText ?? (offer.holdUntil ? TEXT.expired : TEXT.released)}
        value={holdText !== null}
        onChange={setHeld}
      />
    </Card>
  );
}
