import { AppText } from '@Components/AppText';
import { Lark } from '@Components/Lark';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { PANEL_SECTIONS } from './sections';

export function DevPanel({ environment }: DevProps): ReactElement {
  return (
    <ScrollView role="complementary" aria-label="Dev panel" contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Lark size={48} />
        <View style={styles.headerText}>
          <AppText role="heading" variant="heading">
            Daylark dev tools
          </AppText>
          <AppText variant="caption" color="textMuted">
            The real app and server, on this computer.
          </AppText>
        </View>
      </View>
      {PANEL_SECTIONS.map(({ title, Content }) => (
        <View key={title} role="group" aria-label={title} style={styles.section}>
          <AppText role="heading" variant="label" color="textMuted">
            {title}
          </AppText>
          <Content environment={environment} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerText: { flex: 1 },
  section: { gap: SPACING.sm },
});
