import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import { PlainScreen } from '@Components/PlainScreen';
import { ERROR_TEXT } from '@Constants/Text/errors';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { SYNC_TEXT } from '@Constants/Text/sync';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useSignOut } from '@Hooks/useSignOut';
import { useSync } from '@Hooks/useSync';
import { selectIsAppOutdated, selectIsSyncInterrupted } from '@Store/selectors';
import { getApiErrorText } from '@Utils/getErrorText';
import type { ReactElement } from 'react';

/** Shown while a signed-in user has no cache on this device. */
export function DownloadScreen(): ReactElement {
  const isInterrupted = useAppSelector(selectIsSyncInterrupted);
  const { syncRecords, isSyncing } = useSync();
  const isOutdated = useAppSelector(selectIsAppOutdated);
  const isOnline = useIsOnline();
  const signOut = useSignOut();

  return (
    <PlainScreen>
      {isInterrupted && !isSyncing ? (
        <>
          <EmptyState
            pose="sleeping"
            title={isOutdated ? SYNC_TEXT.updateTitle : SYNC_TEXT.downloadFailedTitle}
            text={
              isOnline
                ? getApiErrorText({
                    code: isOutdated ? 'app_outdated' : 'service_unavailable',
                    message: '',
                  })
                : SYNC_TEXT.downloadFailedText
            }
            actionLabel={ERROR_TEXT.tryAgain}
            onAction={() => void syncRecords()}
          />
          <Button variant="text" label={SETTINGS_TEXT.signOut} onPress={signOut} />
        </>
      ) : (
        <LoadingState text={SYNC_TEXT.downloading} />
      )}
    </PlainScreen>
  );
}
