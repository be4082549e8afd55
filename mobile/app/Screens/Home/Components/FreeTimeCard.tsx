import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { FreeBusyBar } from '@Components/FreeBusyBar';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { ANSWER_TEXT } from '@Constants/Text/answer';
import { HOME_TEXT } from '@Constants/Text/home';
import { WEEK_TEXT } from '@Constants/Text/week';
import { COMPACT_FONT_SCALE, FONTS, SIZES, SPACING } from '@Constants/Theme';
import {
  formatDuration,
  formatTime,
  formatTimeRange,
  type FreeTime,
  getDurationMin,
  getWorkDay,
  listUsableGaps,
  type TimeFormatOptions,
} from '@daylark/core';
import { useOfferNavigation } from '@Features/Offers/useOfferNavigation';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useUser } from '@Hooks/useUser';
import { clampValue } from '@Utils/clampValue';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FreeTimeRing } from './FreeTimeRing';

const TEXT = HOME_TEXT.freeTime;
const MAX_RING_SIZE = 134;
const RING_WIDTH_RATIO = 0.32;

/** At the default text size. Details that get less than this wrap below the ring. */
const MIN_DETAILS_WIDTH = 132;

/** A longer range, which has both AM and PM, needs smaller text to fit a narrow screen. */
const MAX_FULL_SIZE_RANGE_LENGTH = '10:00–11:00 AM'.length;

type Day = FreeTime & { isAway: boolean };

type NextDay = Day & { name: string };

type FreeTimeCardProps = {
  today: Day;
  /** Set after working hours, when it replaces today's details beside the ring. */
  nextDay: NextDay | null;
  onShare: () => void;
};

type Headline = { label: string; value: string };

function getTodayHeadline(freeTime: Day, options: TimeFormatOptions): Headline {
  if (freeTime.isAway) return { label: TEXT.restOfToday, value: TEXT.away };
  if (freeTime.freeMin === 0) return { label: TEXT.restOfToday, value: TEXT.fullyBooked };
  if (listUsableGaps(freeTime.freeIntervals).length === 0) {
    return { label: TEXT.restOfToday, value: TEXT.noSlot };
  }
  const longestInterval = freeTime.freeIntervals.reduce((longest, interval) =>
    getDurationMin(interval) > getDurationMin(longest) ? interval : longest,
  );
  const value = preventLineBreaks(formatTimeRange(longestInterval, options));
  return { label: TEXT.longestStretch, value };
}

function getNextDayHeadline({ freeMin, name, isAway }: NextDay): Headline {
  if (isAway) return { label: TEXT.dayOver, value: TEXT.awayNextDay(name) };
  const value =
    freeMin > 0 ? TEXT.freeNextDay(formatDuration(freeMin), name) : TEXT.bookedNextDay(name);
  return { label: TEXT.dayOver, value };
}

type CardLinkProps = { icon: IconName; label: string; onPress: () => void };

function CardLink({ icon, label, onPress }: CardLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.shareButton}>
      <Icon name={icon} size={17} color="primaryText" />
      <AppText variant="label" color="primaryText" style={styles.shareLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FreeTimeCard({ today, nextDay, onShare }: FreeTimeCardProps): ReactElement {
  const user = useUser();
  const { answerMessage } = useOfferNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const ringScale = clampValue(fontScale, 1, COMPACT_FONT_SCALE);
  const ringSize = Math.round(Math.min(MAX_RING_SIZE, width * RING_WIDTH_RATIO) * ringScale);
  const { label, value } = nextDay ? getNextDayHeadline(nextDay) : getTodayHeadline(today, user);
  const { period, freeIntervals } = nextDay ?? today;
  const isValueCompact = isNarrow && !nextDay && value.length > MAX_FULL_SIZE_RANGE_LENGTH;

  return (
    <Card style={styles.card}>
      <FreeTimeRing freeMin={today.freeMin} totalMin={today.totalMin} size={ringSize} />
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        {!getWorkDay(today.period.date, user).isWorkDay && (
          <AppText variant="label" color="success">
            {WEEK_TEXT.dayOff}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={[styles.value, isValueCompact && styles.compactValue]}>
          {value}
        </AppText>
        <FreeBusyBar range={period} freeIntervals={freeIntervals} />
        <View style={styles.axis}>
          {(['start', 'end'] as const).map((edge) => (
            <AppText
              key={edge}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatTime(period[edge], user)}
            </AppText>
          ))}
        </View>
        <CardLink icon="send-outline" label={TEXT.sendOpenTimes} onPress={onShare} />
        <CardLink
          icon="message-reply-text-outline"
          label={ANSWER_TEXT.title}
          onPress={answerMessage}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
  },
  details: { flexGrow: 1, flexShrink: 1, paddingTop: SPACING.xs, marginBottom: -SPACING.sm },
  value: { marginTop: SPACING.xxs, marginBottom: 10 },
  compactValue: { fontSize: 14, letterSpacing: 0 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
  shareButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  shareLabel: { flexShrink: 1, fontFamily: FONTS.semiBold },
});
