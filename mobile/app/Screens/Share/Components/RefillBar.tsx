import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { SHARE_TEXT } from '@Constants/Text/share';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type RefillBarProps = { label: string | null; onCancel: () => void };

const TEXT = SHARE_TEXT.notices;

/** Unlike a Banner, its height is bounded, because it stays above the scrolling slots. */
export function RefillBar({ label, onCancel }: RefillBarProps): ReactElement {
  return (
    <Card color="primaryText" style={styles.bar}>
      <Icon name="refresh" size={20} color="primaryText" />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {TEXT.refill(label)}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {TEXT.refillEffect}
        </AppText>
      </View>
      <Button variant="text" size="small" label={TEXT.cancelRefill} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1 },
});
