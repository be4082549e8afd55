import { useAppSelector } from '@Hooks/useAppSelector';
import { selectAppPhase } from '@Store/selectors';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen, which index.tsx keeps, once the session and the cache are loaded. */
export function SplashScreenController(): null {
  const isStarting = useAppSelector(selectAppPhase) === 'starting';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  return null;
}
