import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { SPACING } from '@Constants/Theme';
import { formatTime } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { getDeviceSettings } from '../getDeviceSettings';
import { useObservable } from '../state/observable';

const BEZEL_WIDTH = 8;
const FRAME_WIDTH = 390 + 2 * BEZEL_WIDTH;
export const FRAME_HEIGHT = 844 + 2 * BEZEL_WIDTH;
const URL_POLL_INTERVAL_MS = 300;
const IFRAME_STYLE: CSSProperties = { flex: 1, minHeight: 0, border: 0 };

/** Runs the app in an iframe, so that its window, and so every sheet and dialog, is phone-sized. */
export function PhoneFrame({ environment }: DevProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const isOffline = useObservable(environment.isOffline);
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.href);

  // The address bar follows the app's navigation, so that a reload returns to the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const appUrl = iframeRef.current?.contentDocument?.URL;
      if (appUrl?.startsWith(window.location.origin) && appUrl !== window.location.href) {
        window.history.replaceState(null, '', appUrl);
      }
    }, URL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.statusBar}>
        <AppText variant="label" style={styles.time}>
          {formatTime(now, getDeviceSettings(environment))}
        </AppText>
        <Icon name={isOffline ? 'airplane' : 'wifi'} size={17} />
        <Icon name="battery" size={17} />
      </View>
      <iframe ref={iframeRef} title="Daylark" src={initialUrl} style={IFRAME_STYLE} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: FRAME_WIDTH,
    overflow: 'hidden',
    borderRadius: 40,
    borderWidth: BEZEL_WIDTH,
    borderColor: '#0B0C0D',
    backgroundColor: colors.background,
    boxShadow: '0 0 0 1.5px #55595D, 0 24px 60px rgba(0, 0, 0, 0.35)',
  },
  statusBar: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  time: { flex: 1 },
}));
