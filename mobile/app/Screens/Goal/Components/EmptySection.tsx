import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon, type IconName } from '@Components/Icon';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function EmptySection({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name={icon} color="textMuted" />
      <AppText variant="label" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.lg },
  text: { flex: 1 },
});
