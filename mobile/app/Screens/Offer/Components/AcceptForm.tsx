import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Card } from '@Components/Card';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import {
  formatLongDate,
  formatTime,
  formatTimeRange,
  type OfferOption,
  type SlotOffer,
  toLocalDate,
} from '@daylark/core';
import { formatConflicts, formatRecipients } from '@Features/Offers/formatOffer';
import { MeetingFields } from '@Features/Offers/MeetingFields';
import { useOverlappingOffers } from '@Features/Offers/useOverlappingOffers';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Acceptance } from '../hooks/useAcceptance';
import { styles } from '../styles';
import { RecipientTime } from './RecipientTime';

const TEXT = OFFERS_TEXT.accept;

type AcceptFormProps = { offer: SlotOffer; option: OfferOption; acceptance: Acceptance };

export function AcceptForm({ offer, option, acceptance }: AcceptFormProps): ReactElement {
  const user = useUser();
  const selection = acceptance.slot ?? option;
  const otherRecipients = formatRecipients(useOverlappingOffers(selection, offer.id));
  const isFree = selection.status === 'free';
  const conflict = formatConflicts(selection.conflicts);

  return (
    <>
      <Card dashed color={isFree ? 'primaryText' : 'warning'}>
        <AppText variant="label" color="textMuted">
          {formatLongDate(toLocalDate(selection.start, user.timeZone), user)}
        </AppText>
        <AppText variant="title" style={!isFree && styles.unavailableTime}>
          {formatTimeRange(selection, user)}
        </AppText>
        <View style={styles.notes}>
          <RecipientTime slot={selection} timeZone={offer.recipientTimeZone} />
        </View>
      </Card>
      {!isFree && <Banner tone="error" text={conflict ? TEXT.taken(conflict) : TEXT.past} />}
      {option.status !== 'past' && (
        <>
          {acceptance.isRange && option.status === 'free' && (
            <FieldFrame label={TEXT.start}>
              <ChipRow>
                {option.freeSlots.map((slot) => (
                  <Chip
                    key={slot.start}
                    label={formatTime(slot.start, user)}
                    selected={slot.start === acceptance.slot?.start}
                    onPress={() => acceptance.selectSlot(slot)}
                  />
                ))}
              </ChipRow>
            </FieldFrame>
          )}
          <MeetingFields details={acceptance.details} />
        </>
      )}
      {isFree && acceptance.slot && otherRecipients ? (
        <Banner
          tone="info"
          icon="account-multiple-outline"
          text={TEXT.alsoOffered(otherRecipients)}
        />
      ) : null}
    </>
  );
}
