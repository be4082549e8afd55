import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { DARK_COLORS, RADIUS, SPACING } from '@Constants/Theme';
import type { WidgetEntry, WidgetItem, WidgetState } from '@daylark/core';
import { addAlpha } from '@Utils/color';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { DarkTheme, useCountdown } from './parts';

const DIAL_SIZE = 68;
const RING = { cx: DIAL_SIZE / 2, cy: DIAL_SIZE / 2, r: 31.5, strokeWidth: 5, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

export const STATE_ICONS: Record<WidgetState, IconName> = {
  busy: 'timer-outline',
  free: 'white-balance-sunny',
  done: 'weather-night',
  signedOut: 'account-outline',
  outdated: 'refresh',
};

function CountdownDial({ item }: { item: WidgetItem }): ReactElement {
  const { text, remainingFraction } = useCountdown(item);
  return (
    <View style={styles.dial}>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Circle
            {...RING}
            stroke={DARK_COLORS.text}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * remainingFraction, RING_LENGTH]}
          />
        </Svg>
      </View>
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

/** The inline widget above the rectangular and circular ones. */
export function LockScreenWidgets({ entry }: { entry: WidgetEntry }): ReactElement {
  const icon = STATE_ICONS[entry.state];
  return (
    <DarkTheme>
      <View style={styles.inline}>
        <Icon name={icon} size={16} />
        <AppText variant="label" numberOfLines={1} style={styles.shrinking}>
          {entry.inlineText}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.rectangle}>
          <AppText variant="caption">{entry.label}</AppText>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {entry.title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {entry.nextItem ? `${entry.nextLabel}: ${entry.nextText}` : entry.detail}
          </AppText>
        </View>
        {entry.currentItem ? (
          <CountdownDial item={entry.currentItem} />
        ) : (
          <View style={styles.dial}>
            <Icon name={icon} size={20} />
            <AppText variant="caption">{entry.shortText}</AppText>
          </View>
        )}
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  rectangle: { width: 170 },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: addAlpha(DARK_COLORS.text, 0.16),
  },
  ring: { transform: [{ rotate: '-90deg' }] },
});
