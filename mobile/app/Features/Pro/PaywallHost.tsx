import { PRO_TEXT } from '@Constants/Text/pro';
import { ANIMATION_DURATION_MS, SPACING } from '@Constants/Theme';
import {
  type PaywallRequest,
  PaywallRequestContext,
  SetPaywallRequestContext,
} from '@Contexts/PaywallProvider';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useOverlay } from '@Hooks/useOverlay';
import { selectAppPhase, selectIsPro } from '@Store/selectors';
import { type ReactElement, use, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Paywall } from './Components/Paywall';

/** Shows the requested paywall above the navigator and above any open sheet. */
export function PaywallHost(): ReactElement | null {
  const request = use(PaywallRequestContext);
  const setRequest = use(SetPaywallRequestContext);
  const phase = useAppSelector(selectAppPhase);
  const hasUser = phase === 'ready' || phase === 'onboarding';

  useEffect(() => {
    if (!hasUser) setRequest?.(null);
  }, [hasUser, setRequest]);

  if (!request || !hasUser) return null;
  return (
    <Portal>
      <PaywallOverlay {...request} onClose={() => setRequest?.(null)} />
    </Portal>
  );
}

function PaywallOverlay({
  limitName,
  onUnlocked,
  onClose,
}: PaywallRequest & { onClose: () => void }): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  // The portal unmounts its content one commit after the session ends.
  const hasSession = useAppSelector((state) => Boolean(state.auth.session));
  const isTopmost = useOverlay(true, closeAndResume);
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.xxl }],
  }));

  useEffect(() => {
    Keyboard.dismiss();
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  function closeAndResume(): void {
    onClose();
    if (isPro) onUnlocked?.();
  }

  return (
    <Animated.View
      role="dialog"
      aria-label={PRO_TEXT.title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={closeAndResume}
      style={[StyleSheet.absoluteFill, entranceStyle]}
    >
      {hasSession && <Paywall limitName={limitName} onClose={closeAndResume} />}
    </Animated.View>
  );
}
