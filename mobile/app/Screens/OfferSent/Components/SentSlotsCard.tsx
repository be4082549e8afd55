import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { SwitchRow } from '@Components/SwitchRow';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import {
  formatDate,
  formatTimeRange,
  isOfferHeld,
  listOfferLines,
  type SlotOffer,
  toLocalDate,
} from '@daylark/core';
import { useSetOfferHeld } from '@Features/Offers/useSetOfferHeld';
import { formatHoldExpiry } from '@Features/Sharing/formatHoldExpiry';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

const TEXT = SLOT_MESSAGE_TEXT.sent;
const MAX_ROW_COUNT = 4;

export function SentSlotsCard({ offer }: { offer: SlotOffer }): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const now = useNow();
  const setHeld = useSetOfferHeld(offer.id);
  const lines = listOfferLines(offer);
  const visibleLines = lines.length > MAX_ROW_COUNT ? lines.slice(0, MAX_ROW_COUNT - 1) : lines;
  const isHeld = isOfferHeld(offer, now);
  const expiry = offer.holdUntil && formatHoldExpiry(Date.parse(offer.holdUntil), lines, user);

  return (
    <Card label={TEXT.times} style={styles.card}>
      {visibleLines.map((line) => (
        <View key={`${line.start}-${line.end}`} style={styles.slot}>
          <AppText variant="label">
            {formatDate(toLocalDate(line.start, user.timeZone), user)}
          </AppText>
          <AppText variant="label" color="primaryText">
            {formatTimeRange(line, user)}
          </AppText>
        </View>
      ))}
      {lines.length > visibleLines.length && (
        <AppText variant="label" color="textMuted">
          {TEXT.formatMore(lines.length - visibleLines.length)}
        </AppText>
      )}
      <View style={styles.hold}>
        <SwitchRow
          icon={isHeld ? 'lock-clock' : 'lock-open-variant-outline'}
          iconColor={isHeld ? 'success' : 'textMuted'}
          title={SLOT_MESSAGE_TEXT.hold.title}
          subtitle={isHeld ? TEXT.formatHeld(expiry) : TEXT.notHeld}
          value={isHeld}
          onChange={setHeld}
        />
      </View>
    </Card>
  );
}
