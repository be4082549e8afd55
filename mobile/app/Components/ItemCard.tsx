import { RADIUS, SPACING, type ThemeColor } from '@Constants/Theme';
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
  /** A list row with a coloured edge in place of the card and the icon tile. */
  plain?: boolean;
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
  plain,
  right,
  onPress,
  children,
}: ItemCardProps): ReactElement {
  const { colors, getAccent } = useTheme();
  const contentStyle = [styles.content, plain && styles.plainContent];
  const content = (
    <>
      {thumbnail ??
        (plain ? (
          <View style={[styles.edge, { backgroundColor: getAccent(color) }]} />
        ) : (
          <IconTile icon={icon} color={color} />
        ))}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant={plain ? 'caption' : 'label'} color={getAccent(color)}>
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

  const body = (
    <>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={contentStyle}>
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {right ? <View style={[styles.right, plain && styles.plainRight]}>{right}</View> : null}
      </View>
      {children ? (
        <View style={[styles.details, plain && styles.plainDetails]}>{children}</View>
      ) : null}
    </>
  );

  if (plain) return <View style={[styles.plain, { borderBottomColor: colors.track }]}>{body}</View>;
  return (
    <Card color={color} dashed={dashed} style={styles.card}>
      {body}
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
  plain: { borderBottomWidth: StyleSheet.hairlineWidth },
  plainContent: { minHeight: 58, gap: 10, paddingLeft: 0, paddingVertical: SPACING.sm },
  plainRight: { paddingRight: 0 },
  plainDetails: { paddingLeft: 14, paddingRight: 0 },
  edge: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  text: { flex: 1, gap: 1 },
  right: { maxWidth: '45%', paddingRight: SPACING.md },
});
