import { SPACING } from '@Constants/Theme';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { ItemCard } from './ItemCard';

/** A question for the user. `children` are the buttons that answer it. */
export function PromptCard({
  children,
  ...itemProps
}: PropsWithChildren<ComponentProps<typeof ItemCard>>): ReactElement {
  return (
    <Card color={itemProps.color} label={itemProps.title} style={styles.card}>
      <ItemCard {...itemProps} />
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
