import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Forwards every prop, because on Android a scroll view passes itself in as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return <RefreshControl tintColor={colors.textMuted} colors={[colors.primary]} {...props} />;
}
