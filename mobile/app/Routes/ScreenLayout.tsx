import { ScreenReadyContext } from '@Contexts/ScreenReadyContext';
import { ThemeContext } from '@Contexts/ThemeProvider';
import { useClient } from '@Hooks/useClient';
import { useTheme } from '@Hooks/useTheme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createScreenStore } from '@Store/screenStore';
import { runAfterPaint } from '@Utils/runAfterPaint';
import {
  type PropsWithChildren,
  type ReactElement,
  startTransition,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Provider } from 'react-redux';

/**
 * A new screen mounts its content after its header, so that the navigator's animation starts at
 * once. A hidden one renders a change of the store or the theme after the visible one.
 */
function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const { store } = useClient();
  const screenStore = useMemo(() => createScreenStore(store), [store]);
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  const navigation = useNavigation();
  // The first screen has no animation, and is complete when the splash screen ends.
  const [isReady, setIsReady] = useState(() => isFocused && !navigation.canGoBack());

  useEffect(() => {
    if (isReady) return;
    // A preloaded tab renders in slices, which a tap can interrupt. A visible screen must not wait.
    if (isFocused) runAfterPaint(() => setIsReady(true));
    else startTransition(() => setIsReady(true));
  }, [isFocused, isReady]);

  // A layout effect, so that the first frame of a refocused screen is current.
  useLayoutEffect(() => screenStore.setVisible(isFocused), [screenStore, isFocused]);

  return (
    <Provider store={screenStore}>
      <ThemeContext value={isFocused ? theme : deferredTheme}>
        <ScreenReadyContext value={isReady}>{children}</ScreenReadyContext>
      </ThemeContext>
    </Provider>
  );
}

/** For a navigator's `screenLayout`, which is called as a function and so cannot use hooks. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
