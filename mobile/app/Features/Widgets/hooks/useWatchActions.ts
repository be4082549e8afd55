import { WIDGETS_TEXT } from '@Constants/Text/widgets';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { selectAppPhase } from '@Store/selectors';
import { submitWatchActions } from '@Store/watchActions';
import { showNotice } from '@Utils/showNotice';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Submits the watch's actions as they arrive, and those that arrived while the app was closed. */
export function useWatchActions(): void {
  const { widgets } = useServices();
  const client = useClient();
  const isReady = useAppSelector(selectAppPhase) === 'ready';

  useEffect(() => {
    function submitActions(): void {
      submitWatchActions(client, widgets).then(
        (editCount) => {
          if (editCount > 0) showNotice({ text: WIDGETS_TEXT.markedDoneOnWatch });
        },
        (error) => console.warn('Submitting the watch actions failed; they stay stored.', error),
      );
    }

    if (!isReady) return;
    const unsubscribe = widgets.subscribeToWatchActions(submitActions);
    const subscription = AppState.addEventListener('change', submitActions);
    submitActions();
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [client, widgets, isReady]);
}
