import { Button } from '@Components/Button';
import { PromptCard } from '@Components/PromptCard';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { formatConflicts } from '@Features/Offers/formatOffer';
import { useOfferNavigation } from '@Features/Offers/useOfferNavigation';
import { formatSlot } from '@Features/Planning/formatSlot';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { useOfferConflict } from '../hooks/useOfferConflict';

const TEXT = OFFERS_TEXT.home;

export function OfferConflictPrompt(): ReactElement | null {
  const user = useUser();
  const today = useToday();
  const { openOffer, resendOffer } = useOfferNavigation();
  const conflict = useOfferConflict();
  if (!conflict) return null;
  const { offer, option, freeOptionCount, dismissConflict } = conflict;

  return (
    <PromptCard
      color="warning"
      icon="calendar-alert"
      title={TEXT.warning(offer.label, option.status === 'free')}
      subtitle={formatSlot(option, today, user)}
      caption={TEXT.warningDetail(formatConflicts(option.conflicts) ?? '', freeOptionCount)}
      onPress={() => openOffer(offer.id)}
    >
      <Button size="small" variant="secondary" label={TEXT.dismiss} onPress={dismissConflict} />
      <Button
        size="small"
        icon="send-outline"
        label={OFFERS_TEXT.sendAgain}
        onPress={() => resendOffer(offer.id)}
      />
    </PromptCard>
  );
}
