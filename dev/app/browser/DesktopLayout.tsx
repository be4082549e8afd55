import { RADIUS, SPACING } from '@Constants/Theme';
import { UiProvider } from '@Contexts/UiProvider';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DevProviders } from '../Components/DevProviders';
import type { DevProps } from '../devEnvironment';
import { DevPanel } from '../panel/DevPanel';
import { FRAME_HEIGHT, PhoneFrame } from './PhoneFrame';

export const DESKTOP_MIN_WIDTH = 780;

function DesktopContent({ environment }: DevProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.columns}>
        <PhoneFrame environment={environment} />
        <View style={styles.panel}>
          <DevPanel environment={environment} />
        </View>
      </View>
    </View>
  );
}

/** The app in a phone frame, beside the dev panel. */
export function DesktopLayout({ environment }: DevProps): ReactElement {
  return (
    <UiProvider storage={environment.services.storage}>
      <DevProviders environment={environment}>
        <DesktopContent environment={environment} />
      </DevProviders>
    </UiProvider>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.md,
    backgroundColor: isDark ? '#1B1D1F' : '#E7E9F0',
  },
  columns: {
    flex: 1,
    maxHeight: FRAME_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxl,
  },
  panel: {
    width: 400,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
