import { AppText } from '@Components/AppText';
import { Lark } from '@Components/Lark';
import { ProgressBar } from '@Components/ProgressBar';
import { Touchable } from '@Components/Touchable';
import { DARK_COLORS, RADIUS, SPACING } from '@Constants/Theme';
import type { LiveActivityContent } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DarkTheme, useCountdown } from './parts';

type LiveActivityBannerProps = { content: LiveActivityContent; onOpen: (url: string) => void };

export function LiveActivityBanner({ content, onOpen }: LiveActivityBannerProps): ReactElement {
  const { item, label, nextText, endedText } = content;
  const { text, remainingFraction } = useCountdown(item);
  const color = item.color.dark;

  return (
    <DarkTheme>
      <Touchable aria-label="Live activity" onPress={() => onOpen(item.url)} style={styles.banner}>
        <View style={styles.row}>
          <Lark size={36} />
          <View style={styles.heading}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {item.title}
            </AppText>
            <AppText variant="caption" color={color} numberOfLines={1}>
              {remainingFraction > 0 ? `${label} · ${item.timeText}` : endedText}
            </AppText>
          </View>
          <AppText variant="title" color={color}>
            {text}
          </AppText>
        </View>
        <ProgressBar value={remainingFraction} color={color} />
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {nextText}
        </AppText>
      </Touchable>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
});
