import { ThemeContext } from '@Contexts/ThemeProvider';
import { useClient } from '@Hooks/useClient';
import { useTheme } from '@Hooks/useTheme';
import { useIsFocused } from '@react-navigation/native';
import { createScreenStore } from '@Store/screenStore';
import {
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
} from 'react';
import { Provider } from 'react-redux';

/** A hidden screen renders a change of the store or the theme after the visible one has painted. */
function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const { store } = useClient();
  const screenStore = useMemo(() => createScreenStore(store), [store]);
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);

  // A layout effect, so that the first frame of a refocused screen is current.
  useLayoutEffect(() => screenStore.setVisible(isFocused), [screenStore, isFocused]);

  return (
    <Provider store={screenStore}>
      <ThemeContext value={isFocused ? theme : deferredTheme}>{children}</ThemeContext>
    </Provider>
  );
}

/** For a navigator's `screenLayout`, which is called as a function and so cannot use hooks. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
