import { useSync } from '@Hooks/useSync';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { syncCalendars, isSyncing } = useSync();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={() => void syncCalendars()}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
    />
  );
}
