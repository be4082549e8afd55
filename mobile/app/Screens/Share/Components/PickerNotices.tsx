import { Banner } from '@Components/Banner';
import { SHARE_TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import { formatDuration, getUtcOffsetMin } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SlotPicker } from '../hooks/useSlotPicker';
import { NoFitCard } from './NoFitCard';
import { NoteLine } from './NoteLine';

const TEXT = SHARE_TEXT.notices;

/** Null without a recipient zone, and when DST changes the difference within the searched days. */
function formatZoneDifference({ days, format, recipientCity }: SlotPicker): string | null {
  const { timeZone, recipientTimeZone } = format;
  if (recipientTimeZone === null || recipientCity === null) return null;
  const [differenceMin, otherDifferenceMin] = new Set(
    days.map(
      ({ range }) =>
        getUtcOffsetMin(range.start, recipientTimeZone) - getUtcOffsetMin(range.start, timeZone),
    ),
  );
  if (differenceMin === undefined || otherDifferenceMin !== undefined) return null;
  if (differenceMin === 0) return TEXT.sameClock(recipientCity);
  const formatText = differenceMin > 0 ? TEXT.ahead : TEXT.behind;
  return formatText(recipientCity, formatDuration(Math.abs(differenceMin)));
}

export function PickerNotices({ picker }: { picker: SlotPicker }): ReactElement | null {
  const { days, pickedSlots, canPreselect, actions } = picker;
  const outsideCount = days.reduce((count, day) => count - day.picks.length, pickedSlots.length);
  const zoneDifference = formatZoneDifference(picker);
  if (canPreselect && outsideCount === 0 && zoneDifference === null) return null;

  return (
    <View style={styles.notices}>
      {zoneDifference !== null && <NoteLine icon="earth" text={zoneDifference} />}
      {outsideCount > 0 && (
        <Banner
          tone="info"
          icon="pin-outline"
          text={TEXT.outsidePicks(outsideCount)}
          actionLabel={TEXT.startOver}
          onAction={actions.preselectPicks}
        />
      )}
      {!canPreselect && <NoFitCard picker={picker} />}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingBottom: SPACING.md } });
