import { FONTS } from '@Constants/Theme';
import { getDayOfMonth, type LocalDate } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

type DateBadgeProps = { date: LocalDate; isToday: boolean; isMuted?: boolean; isSmall?: boolean };

/** The day of the month, on a filled circle for today. */
export function DateBadge({ date, isToday, isMuted, isSmall }: DateBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={1}
      style={[
        styles.badge,
        isSmall && styles.small,
        isMuted && styles.muted,
        isToday && styles.today,
      ]}
    >
      {getDayOfMonth(date)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 30,
    overflow: 'hidden',
    borderRadius: 15,
    color: colors.text,
    fontFamily: FONTS.semiBold,
    fontSize: 17,
    lineHeight: 30,
    textAlign: 'center',
  },
  small: { minWidth: 22, borderRadius: 11, fontSize: 13.5, lineHeight: 22 },
  muted: { color: colors.textMuted, fontFamily: FONTS.regular },
  today: { color: colors.onPrimary, backgroundColor: colors.primary },
}));
