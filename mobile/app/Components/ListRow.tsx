import { FONTS, SIZES, SPACING, type ThemeColor } from '@Constants/Theme';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ListRowProps = {
  icon?: IconName;
  iconColor?: ThemeColor;
  title: string;
  subtitle?: string;
  value?: string;
  destructive?: boolean;
  /** Replaces the chevron. Rendered beside the pressable area, so it may be a control. */
  right?: ReactNode;
  onPress?: () => void;
};

/** In points at the default font scale. Below it the value goes under the title. */
const MIN_SINGLE_ROW_WIDTH = 300;

export function ListRow({
  icon,
  iconColor = 'textMuted',
  title,
  subtitle,
  value,
  destructive,
  right,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useIsNarrowScreen(MIN_SINGLE_ROW_WIDTH);
  const valueText = value ? (
    <AppText variant="label" color="textMuted" numberOfLines={2} style={!isStacked && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'error' : iconColor} />}
      <View style={styles.text}>
        <AppText color={destructive ? 'error' : 'text'} numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        {isStacked && valueText}
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {!isStacked && valueText}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
          {!right && <Icon name="chevron-right" color="textMuted" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  title: { fontFamily: FONTS.medium },
  value: { maxWidth: '45%', textAlign: 'right' },
});
