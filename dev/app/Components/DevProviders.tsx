import { THEME_MODES } from '@Constants/Theme';
import { NowProvider } from '@Contexts/NowProvider';
import { THEME_MODE_STORAGE_KEY, ThemeProvider } from '@Contexts/ThemeProvider';
import { useTheme } from '@Hooks/useTheme';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import type { DevProps } from '../devEnvironment';

/** Applies the theme that the user chooses inside the app, which has a provider of its own. */
function ThemeSynchronizer({ environment }: DevProps): null {
  const { storage } = environment.services;
  const { setMode } = useTheme();
  useEffect(
    () =>
      storage.keyChanges.subscribe((key) => {
        if (key !== THEME_MODE_STORAGE_KEY) return;
        const storedMode = THEME_MODES.find((mode) => mode === storage.getString(key));
        if (storedMode) setMode(storedMode);
      }),
    [setMode, storage],
  );
  return null;
}

/** Gives the app's theme and clock to the dev components, which render outside the app. */
export function DevProviders({ environment, children }: PropsWithChildren<DevProps>): ReactElement {
  const { storage, clock } = environment.services;
  return (
    <ThemeProvider storage={storage}>
      <ThemeSynchronizer environment={environment} />
      <NowProvider clock={clock}>{children}</NowProvider>
    </ThemeProvider>
  );
}
