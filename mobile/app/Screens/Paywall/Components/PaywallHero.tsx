import { AppText } from '@Components/AppText';
import { Lark } from '@Components/Lark';
import { ProCardBackdrop } from '@Components/Pro/ProCardBackdrop';
import { FONTS, SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const LARK_SIZE = 84;

export function PaywallHero({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.hero}>
      <ProCardBackdrop centerX={SPACING.lg + LARK_SIZE / 2} radius={52} />
      <View>
        <Lark pose="celebrating" size={LARK_SIZE} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" color="onPrimary" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" color="onPrimary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  text: { flex: 1, gap: SPACING.xs },
  title: { fontFamily: FONTS.semiBold, lineHeight: 28 },
});
