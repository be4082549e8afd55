import { RADIUS, SPACING, type ThemeColor } from '@Constants/Theme';
import { InsideCardContext } from '@Contexts/InsideCardContext';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

type CardProps = {
  /** Tints the card; without it the fill is `surface`. */
  color?: ThemeColor;
  dashed?: boolean;
  /** The accessible name. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ color, dashed, label, onPress, style, children }: CardProps): ReactElement {
  const { colors, getAccent, getTint } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: color ? getTint(color) : colors.surface },
    dashed && [styles.dashed, { borderColor: color ? getAccent(color) : colors.outline }],
    style,
  ];

  return (
    <InsideCardContext value>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View role={label ? 'group' : undefined} aria-label={label} style={cardStyle}>
          {children}
        </View>
      )}
    </InsideCardContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.card },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
