import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Lark, type LarkPose } from './Lark';
import { LarkIllustration } from './LarkIllustration';

type EmptyStateProps = {
  pose?: LarkPose;
  title: string;
  text: string;
  actionLabel?: string;
  onAction?: () => void;
  /** A card for one section of a screen, instead of a centred full-size state. */
  compact?: boolean;
};

export function EmptyState({
  pose = 'default',
  title,
  text,
  actionLabel,
  onAction,
  compact = false,
}: EmptyStateProps): ReactElement {
  const action =
    actionLabel && onAction ? (
      <Button
        label={actionLabel}
        size={compact ? 'small' : undefined}
        onPress={onAction}
        style={compact ? styles.compactAction : styles.action}
      />
    ) : null;

  if (compact) {
    return (
      <Card style={styles.card}>
        <Lark pose={pose} size={60} />
        <View style={styles.cardText}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {text}
          </AppText>
          {action}
        </View>
      </Card>
    );
  }

  return (
    <View style={styles.container}>
      <LarkIllustration pose={pose} size={168} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {text}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { minWidth: 180, marginTop: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cardText: { flex: 1, gap: SPACING.xxs },
  compactAction: { alignSelf: 'flex-start', marginTop: SPACING.xxs, marginBottom: -SPACING.xs },
});
