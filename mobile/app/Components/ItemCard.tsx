import { SPACING, type ThemeColor } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

type ItemCardProps = {
  color: ThemeColor;
  icon: IconName;
  /** Replaces the tile of `icon`. */
  thumbnail?: ReactNode;
  title: string;
  subtitle?: string;
  caption?: string;
  dashed?: boolean;
  /** Rendered beside the pressable area, so it may be a control of its own. */
  right?: ReactNode;
  onPress?: () => void;
  /** Details below the title row. */
  children?: ReactNode;
};

export function ItemCard({
  color,
  icon,
  thumbnail,
  title,
  subtitle,
  caption,
  dashed,
  right,
  onPress,
  children,
}: ItemCardProps): ReactElement {
  const { getAccent } = useTheme();
  const content = (
    <>
      {thumbnail ?? <IconTile icon={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color={getAccent(color)}>
            {subtitle}
          </AppText>
        ) : null}
        {caption ? (
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <Card color={color} dashed={dashed} style={styles.card}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {right ? <View style={styles.right}>{right}</View> : null}
      </View>
      {children ? <View style={styles.details}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  right: { maxWidth: '45%', paddingRight: SPACING.md },
});
