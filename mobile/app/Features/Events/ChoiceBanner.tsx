import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { RADIUS, SPACING } from '@Constants/Theme';
import { type Tone, TONES } from '@Constants/tones';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type Choice = { label: string; onPress: () => void };

type ChoiceBannerProps = { tone: Tone; text: string; secondary: Choice; primary?: Choice };

/** A banner with its buttons in a row below the text. */
export function ChoiceBanner({ tone, text, secondary, primary }: ChoiceBannerProps): ReactElement {
  const { getTint } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: getTint(TONES[tone].color) }]}>
      <Banner tone={tone} text={text} />
      <View style={styles.actions}>
        <Button variant="text" size="small" {...secondary} />
        {primary && <Button size="small" {...primary} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
