import { ConfirmSheet } from '@Components/Overlay/ConfirmSheet';
import { NoticeHost } from '@Components/Overlay/NoticeHost';
import { TapShield } from '@Components/Overlay/TapShield';
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import {
  type Confirm,
  ConfirmContext,
  type ConfirmOptions,
  NoticeOffsetContext,
  OverlayContext,
} from './OverlayContext';

/**
 * Hosts sheets, confirmations and notices above `children`, and hides `children` from screen
 * readers while a sheet is open.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  const [confirmOptions, setConfirmOptions] = useState<ConfirmOptions | null>(null);
  const [noticeOffset, setNoticeOffset] = useState(0);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((options) => {
    resolveRef.current?.(false);
    setConfirmOptions(options);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveConfirmation(isConfirmed: boolean): void {
    setConfirmOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <OverlayContext value={stack}>
      <ConfirmContext value={confirm}>
        <Portal.Host>
          <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
            <NoticeOffsetContext value={setNoticeOffset}>{children}</NoticeOffsetContext>
          </View>
          <ConfirmSheet options={confirmOptions} onResolve={resolveConfirmation} />
        </Portal.Host>
        <NoticeHost offset={noticeOffset} />
        <TapShield />
      </ConfirmContext>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
