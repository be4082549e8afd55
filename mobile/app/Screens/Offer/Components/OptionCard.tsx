import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import {
  formatDate,
  formatTimeRange,
  type OfferOption,
  type SlotOffer,
  toLocalDate,
} from '@daylark/core';
import { formatConflicts, formatRecipients } from '@Features/Offers/formatOffer';
import { useOverlappingOffers } from '@Features/Offers/useOverlappingOffers';
import { formatSlot } from '@Features/Planning/formatSlot';
import { StatusLine } from '@Features/Sharing/StatusLine';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { styles } from '../styles';
import { RecipientTime } from './RecipientTime';

const TEXT = OFFERS_TEXT.option;

type OptionCardProps = {
  offer: SlotOffer;
  option: OfferOption;
  onPick: (option: OfferOption) => void;
};

function getStatusProps({ status, conflicts }: OfferOption): ComponentProps<typeof StatusLine> {
  if (status === 'past') return { icon: 'history', text: TEXT.status.past };
  const conflict = formatConflicts(conflicts);
  if (!conflict) return { icon: 'check-circle', color: 'success', text: TEXT.status.free };
  const text = status === 'free' ? TEXT.partlyTakenBy(conflict) : TEXT.takenBy(conflict);
  return { icon: 'alert', color: 'warning', text };
}

export function OptionCard({ offer, option, onPick }: OptionCardProps): ReactElement {
  const user = useUser();
  const label = formatSlot(option, useToday(), user);
  const otherRecipients = formatRecipients(useOverlappingOffers(option, offer.id));
  const canPick = offer.status === 'open' && option.status !== 'past';

  return (
    <Card
      label={label}
      color={option.status === 'taken' ? 'warning' : undefined}
      style={styles.optionCard}
    >
      <View style={styles.optionText}>
        <AppText variant="caption" color="textMuted">
          {formatDate(toLocalDate(option.start, user.timeZone), user)}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={option.status === 'free' ? 'text' : 'textMuted'}
          style={option.status !== 'free' && styles.unavailableTime}
        >
          {formatTimeRange(option, user)}
        </AppText>
        <View style={styles.notes}>
          <StatusLine {...getStatusProps(option)} />
          <RecipientTime slot={option} timeZone={offer.recipientTimeZone} />
          {canPick && otherRecipients ? (
            <StatusLine icon="account-multiple-outline" text={TEXT.alsoOffered(otherRecipients)} />
          ) : null}
        </View>
      </View>
      {canPick && (
        <Button
          variant={option.status === 'free' ? 'primary' : 'secondary'}
          size="small"
          label={TEXT.selectedSlot}
          aria-label={TEXT.slotLabel(label)}
          onPress={() => onPick(option)}
          style={styles.action}
        />
      )}
    </Card>
  );
}
