import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import { FONTS, RADIUS, SPACING } from '@Constants/Theme';
import {
  formatTime,
  formatTimeRange,
  getDurationMin,
  type OfferOption,
  toLocalDate,
} from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatShortDate } from './formatOffer';

const MAX_PILL_COUNT = 5;
const STATUS_COLORS = { free: 'text', taken: 'warning', past: 'textMuted' } as const;

type OptionPillsProps = { options: readonly OfferOption[]; durationMin: number };

/** An offer's first options. One that is no longer free is struck through. */
export function OptionPills({ options, durationMin }: OptionPillsProps): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const hiddenCount = options.length - MAX_PILL_COUNT;

  return (
    <View style={styles.row}>
      {options.slice(0, MAX_PILL_COUNT).map((option) => {
        const { start, status } = option;
        const isRange = getDurationMin(option) > durationMin;
        const time = isRange ? formatTimeRange(option, user) : formatTime(start, user);
        const text = `${formatShortDate(toLocalDate(start, user.timeZone))}, ${time}`;
        return (
          <View key={start} style={styles.pill}>
            {status === 'taken' && <Icon name="alert-outline" size={13} color="warning" />}
            <AppText
              variant="caption"
              color={STATUS_COLORS[status]}
              aria-label={`${text}: ${TEXT.option.status[status]}`}
              style={[styles.time, status !== 'free' && styles.unavailableTime]}
            >
              {text}
            </AppText>
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {TEXT.moreTimes(hiddenCount)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  time: { fontFamily: FONTS.medium },
  unavailableTime: { textDecorationLine: 'line-through' },
}));
