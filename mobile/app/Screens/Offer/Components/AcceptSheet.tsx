import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import type { SlotOffer } from '@daylark/core';
import type { ReactElement } from 'react';

import type { Acceptance } from '../hooks/useAcceptance';
import { AcceptForm } from './AcceptForm';

const TEXT = OFFERS_TEXT.accept;

type AcceptSheetProps = { offer: SlotOffer; acceptance: Acceptance };

export function AcceptSheet({ offer, acceptance }: AcceptSheetProps): ReactElement {
  const { option, slot, isBlocked, closeForm, submitForm } = acceptance;
  const isSlotFree = slot?.status === 'free';

  return (
    <Sheet
      visible={option !== undefined && offer.status === 'open'}
      onClose={closeForm}
      title={TEXT.title}
      footer={
        option?.status === 'free' ? (
          <Button
            icon={isSlotFree ? 'calendar-check' : undefined}
            label={isSlotFree ? TEXT.confirm : TEXT.startMissing}
            disabled={!isSlotFree}
            loading={isSlotFree && isBlocked}
            onPress={submitForm}
          />
        ) : (
          <Button label={TEXT.back} onPress={closeForm} />
        )
      }
    >
      {option && <AcceptForm offer={offer} option={option} acceptance={acceptance} />}
    </Sheet>
  );
}
