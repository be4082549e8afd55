import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { SYNC_TEXT } from '@Constants/Text/sync';
import { SPACING } from '@Constants/Theme';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useSyncState } from '@Hooks/useSyncState';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Online, most edits sync within this time, and a marker would only flicker. */
const ONLINE_DELAY_MS = 1_000;

const MARKERS = {
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
} as const;

export function SyncMarker({ recordId }: { recordId: string }): ReactElement | null {
  const syncState = useSyncState(recordId);
  return syncState === 'synced' ? null : <UnsyncedMarker syncState={syncState} />;
}

function UnsyncedMarker({ syncState }: { syncState: keyof typeof MARKERS }): ReactElement | null {
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (syncState === 'pending' && isOnline && !hasDelayElapsed) return null;
  const { icon, color } = MARKERS[syncState];
  return (
    <View style={styles.marker}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption">{SYNC_TEXT[syncState]}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
