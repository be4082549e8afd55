import { ThemedRefreshControl } from '@Components/ThemedRefreshControl';
import { useSync } from '@Hooks/useSync';
import type { ReactElement } from 'react';
import { type RefreshControlProps } from 'react-native';

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { syncCalendars, isSyncing } = useSync();
  return <ThemedRefreshControl refreshing={isSyncing} onRefresh={() => void syncCalendars()} />;
}
