import { Banner } from '@Components/Banner';
import { IconButton } from '@Components/IconButton';
import { SYNC_TEXT } from '@Constants/Text/sync';
import { SPACING } from '@Constants/Theme';
import type { OmittedBlock } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useIsOnline } from '@Hooks/useIsOnline';
import { usePreference } from '@Hooks/usePreference';
import { useSync } from '@Hooks/useSync';
import { OMITTED_BLOCKS_KEY } from '@Store/omittedBlocks';
import {
  selectIsAppOutdated,
  selectIsSyncInterrupted,
  selectPendingEditCount,
} from '@Store/selectors';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FailedEditCard } from './FailedEditCard';
import { OmittedBlocksCard } from './OmittedBlocksCard';
import { useFailedEdits } from './useFailedEdits';

/** Renders nothing while sync is healthy. Refused edits show one at a time, oldest first. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const isInterrupted = useAppSelector(selectIsSyncInterrupted);
  const [failedEdit, ...laterFailedEdits] = useFailedEdits().failedEdits;
  const [omittedBlocks, setOmittedBlocks] = usePreference<readonly OmittedBlock[]>(
    OMITTED_BLOCKS_KEY,
    [],
  );
  if (!isInterrupted && !failedEdit && omittedBlocks.length === 0) return null;

  return (
    <View style={[styles.container, style]}>
      {isInterrupted && <InterruptionBanner />}
      {omittedBlocks.length > 0 && (
        <OmittedBlocksCard blocks={omittedBlocks} onChange={setOmittedBlocks} />
      )}
      {failedEdit && (
        <FailedEditCard failedEdit={failedEdit} remainingCount={laterFailedEdits.length} />
      )}
    </View>
  );
}

function InterruptionBanner(): ReactElement {
  const isOnline = useIsOnline();
  const isConnected = useAppSelector((state) => state.sync.isConnected);
  const isOutdated = useAppSelector(selectIsAppOutdated);
  const pendingCount = useAppSelector(selectPendingEditCount);
  const { syncRecords, isSyncing } = useSync();
  const outageCause = isOnline ? SYNC_TEXT.serverFailure : SYNC_TEXT.offline;
  const cause = isOutdated ? SYNC_TEXT.outdated : outageCause;
  const effect = pendingCount > 0 ? SYNC_TEXT.queued(pendingCount) : SYNC_TEXT.nothingQueued;

  return (
    <Banner
      tone="warning"
      icon={isOutdated ? 'update' : 'cloud-off-outline'}
      text={`${cause} ${effect}`}
      right={
        isConnected &&
        !isOutdated && (
          <IconButton
            icon="refresh"
            variant="plain"
            label={SYNC_TEXT.syncNow}
            disabled={isSyncing}
            onPress={() => void syncRecords()}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
