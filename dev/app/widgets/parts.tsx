import { AppText } from '@Components/AppText';
import { Lark } from '@Components/Lark';
import { ProgressBar } from '@Components/ProgressBar';
import { SPACING } from '@Constants/Theme';
import { ThemeContext } from '@Contexts/ThemeProvider';
import type { WidgetColor, WidgetEntry, WidgetItem } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useTheme } from '@Hooks/useTheme';
import { DARK_PALETTE } from '@Utils/createPalette';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type Countdown = { text: string; remainingFraction: number };

type EntrySummaryProps = { entry: WidgetEntry; isCompact?: boolean };

export function useWidgetColor({ light, dark }: WidgetColor): string {
  return useTheme().isDark ? dark : light;
}

/** Formatted like the system's timer text, but it only advances with the dev clock's minute. */
export function useCountdown({ start, end }: WidgetItem): Countdown {
  const remainingMs = Math.max(0, end - useNow());
  const seconds = Math.round(remainingMs / 1000);
  const text = [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':')
    .replace(/^(00:)?0?/, '');
  return { text, remainingFraction: remainingMs / (end - start) };
}

/** For the surfaces that are dark in both themes. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={{ ...useTheme(), ...DARK_PALETTE }}>{children}</ThemeContext>;
}

function ItemCountdown({
  item,
  isCompact,
}: {
  item: WidgetItem;
  isCompact?: boolean;
}): ReactElement {
  const { text, remainingFraction } = useCountdown(item);
  const color = useWidgetColor(item.color);
  return (
    <View style={styles.group}>
      <AppText variant={isCompact ? 'heading' : 'display'} color={color}>
        {text}
      </AppText>
      <ProgressBar value={remainingFraction} color={color} />
    </View>
  );
}

export function EntrySummary({ entry, isCompact }: EntrySummaryProps): ReactElement {
  const { currentItem } = entry;
  const color = useWidgetColor(entry.color);
  const title = (
    <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
      {entry.title}
    </AppText>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.group}>
        <View style={styles.heading}>
          <Lark size={currentItem ? 18 : 30} />
          <AppText variant="caption" color={color}>
            {entry.label}
          </AppText>
        </View>
        {currentItem && title}
      </View>
      {currentItem ? (
        <ItemCountdown item={currentItem} isCompact={isCompact} />
      ) : (
        <View style={styles.group}>
          {title}
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {entry.detail}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function NextLine({ entry }: { entry: WidgetEntry }): ReactElement | null {
  if (!entry.nextItem) return null;
  return (
    <AppText variant="caption" color="textMuted" numberOfLines={1}>
      {entry.nextLabel}: {entry.nextText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'space-between' },
  group: { gap: SPACING.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { fontSize: 16, lineHeight: 19 },
});
