import { ANIMATION_DURATION_MS } from '@Constants/Theme';
import { useOpenCount } from '@Hooks/useOpenCount';
import { NavigationContext } from '@react-navigation/native';
import { hideEarlierNotice } from '@Utils/showNotice';
import {
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import type { SheetProps } from './Overlay/SheetContext';
import { SheetOverlay } from './Overlay/SheetOverlay';

/**
 * A modal bottom sheet. Its content is mounted on each opening, outside the navigator. Paper's
 * Portal updates in the same commit as its owner, which a controlled TextInput needs in order to
 * keep its caret; the portal of BottomSheetModal updates one render later.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible } = props;
  const [isMounted, setIsMounted] = useState(false);
  // The owner often clears its data on close, so the exit animation shows the last visible props.
  const lastVisibleProps = useRef(props);
  const openCount = useOpenCount(visible);
  const navigation = useContext(NavigationContext);
  const requestClose = useEffectEvent(props.onClose);
  if (visible && !isMounted) setIsMounted(true);

  useLayoutEffect(() => {
    if (visible) lastVisibleProps.current = props;
  });

  useLayoutEffect(() => {
    if (!visible) return undefined;
    hideEarlierNotice();
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [visible]);

  useEffect(() => {
    if (visible || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMounted, visible]);

  // A deep link or a tapped notification would otherwise open its screen beneath the sheet.
  useEffect(() => {
    if (!visible) return undefined;
    return navigation?.addListener('blur', () => requestClose());
  }, [navigation, visible]);

  if (!isMounted) return null;
  return (
    <Portal key={openCount}>
      <SheetOverlay {...(visible ? props : lastVisibleProps.current)} visible={visible} />
    </Portal>
  );
}
