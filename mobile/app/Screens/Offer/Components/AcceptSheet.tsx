import { Sheet } from '@Components/Sheet';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import type { SlotOffer } from '@daylark/core';
import type { ReactElement } from 'react';

import type { Acceptance } from '../hooks/useAcceptance';
import { AcceptFooter } from './AcceptFooter';
import { AcceptForm } from './AcceptForm';

const TEXT = OFFERS_TEXT.accept;

type AcceptSheetProps = { offer: SlotOffer; acceptance: Acceptance };

export function AcceptSheet({ offer, acceptance }: AcceptSheetProps): ReactElement {
  const { option, closeForm } = acceptance;

  return (
    <Sheet
      visible={option !== undefined && offer.status === 'open'}
      onClose={closeForm}
      title={TEXT.title}
      footer={<AcceptFooter acceptance={acceptance} />}
    >
      {option && <AcceptForm offer={offer} option={option} acceptance={acceptance} />}
    </Sheet>
  );
}
