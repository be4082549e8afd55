import { FONTS } from '@Constants/Theme';
import { FamiljenGrotesk_400Regular } from '@expo-google-fonts/familjen-grotesk/400Regular';
import { FamiljenGrotesk_500Medium } from '@expo-google-fonts/familjen-grotesk/500Medium';
import { FamiljenGrotesk_600SemiBold } from '@expo-google-fonts/familjen-grotesk/600SemiBold';
import { usePaperTheme } from '@Hooks/usePaperTheme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import iconFont from '../../assets/icons.ttf';
import { OverlayProvider } from './OverlayProvider';
import { ThemeProvider, type ThemeProviderProps } from './ThemeProvider';

const FONT_SOURCES = {
  [FONTS.regular]: FamiljenGrotesk_400Regular,
  [FONTS.medium]: FamiljenGrotesk_500Medium,
  [FONTS.semiBold]: FamiljenGrotesk_600SemiBold,
  [FONTS.icons]: iconFont,
};

function ThemedRoot({ children }: { children: ReactNode }): ReactElement | null {
  const styles = useStyles();
  const paperTheme = usePaperTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style={paperTheme.dark ? 'light' : 'dark'} />
          <OverlayProvider>{children}</OverlayProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Sheets are rendered here, so a provider that their content needs must be an ancestor. */
export function UiProvider({ storage, children }: ThemeProviderProps): ReactElement {
  return (
    <ThemeProvider storage={storage}>
      <ThemedRoot>{children}</ThemedRoot>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
