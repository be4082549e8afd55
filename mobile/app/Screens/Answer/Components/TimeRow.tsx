import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { ANSWER_TEXT as TEXT } from '@Constants/Text/answer';
import { RADIUS, SPACING } from '@Constants/Theme';
import { findSlotCaveat, formatTime, type Interval, toLocalDate } from '@daylark/core';
import { formatShortDate, truncateName } from '@Features/Offers/formatOffer';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRowCaption, formatRowTitle, formatStart } from '../formatRow';
import type { Answer, AnswerRow } from '../hooks/useAnswer';

/** An en dash and a word joiner, so that a time range wraps as one unit. */
const UNBREAKABLE_DASH = '–\u2060';

type TimeRowProps = {
  answer: Answer;
  row: AnswerRow;
  name: string | null;
  onEdit: (start: number) => void;
};

export function TimeRow({ answer, row, name, onEdit }: TimeRowProps): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const user = useUser();
  const selectedSlot = row.slots.find((slot) => slot === answer.slot);
  const freeSlot = selectedSlot ?? row.slots[0];
  const interval = freeSlot ?? row.interval;
  const caveat = freeSlot ? findSlotCaveat(records, freeSlot, answer.search) : null;
  const title =
    freeSlot || row.isWindow ? formatRowTitle(interval, user) : formatStart(interval.start, user);
  const caption = formatRowCaption(
    row,
    { slot: freeSlot ?? (row.isWindow ? undefined : interval), caveat },
    {
      ...user,
      recipientTimeZone: answer.search.recipientTimeZone,
      name: name && truncateName(name),
    },
  );
  const otherSlots = selectedSlot
    ? row.slots
        .filter((slot) => slot !== selectedSlot)
        .sort((first, second) => first.start - second.start)
    : [];

  function formatChip({ start }: Interval): string {
    const date = toLocalDate(start, user.timeZone);
    const time = formatTime(start, user);
    return date === toLocalDate(interval.start, user.timeZone)
      ? time
      : `${formatShortDate(date)}, ${time}`;
  }

  return (
    <View>
      <View style={[styles.card, selectedSlot && styles.selectedCard]}>
        <Touchable
          role="radio"
          aria-label={`${title}. ${caption}`}
          aria-checked={selectedSlot !== undefined}
          disabled={!freeSlot}
          onPress={() => answer.selectStart(interval.start)}
          style={styles.choice}
        >
          {freeSlot ? (
            <Icon name={selectedSlot ? 'check-circle' : 'circle-outline'} color="success" />
          ) : (
            <Icon name="close-circle-outline" color="error" />
          )}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title.replace('–', UNBREAKABLE_DASH)}</AppText>
            <AppText
              variant="caption"
              color={
                caveat && caveat !== 'dayOff' && caveat !== 'outsideHours' ? 'warning' : 'textMuted'
              }
            >
              {caption}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon="pencil-outline"
          color="textMuted"
          label={TEXT.changeTimeLabel(title)}
          onPress={() => onEdit(interval.start)}
        />
      </View>
      {otherSlots.length > 0 && (
        <View style={styles.otherSlots}>
          <AppText variant="caption" color="textMuted">
            {TEXT.alsoFree}
          </AppText>
          {otherSlots.map((slot) => (
            <Chip
              key={slot.start}
              label={formatChip(slot)}
              onPress={() => answer.selectStart(slot.start)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primaryText, backgroundColor: getTint('primaryText') },
  // A taken time is not selectable, but its reason must stay legible.
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 0,
    opacity: 1,
  },
  text: { flex: 1 },
  otherSlots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
}));
