import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { HOME_TEXT } from '@Constants/Text/home';
import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ThemeSwitch(): ReactElement {
  const styles = useStyles();
  const { isDark, setMode } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={HOME_TEXT.darkTheme}
      aria-checked={isDark}
      onPress={() => setMode(isDark ? 'light' : 'dark')}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.option, isDark && styles.selectedOption]}>
          <Icon name="weather-night" size={18} />
        </View>
        <View style={[styles.option, !isDark && styles.selectedOption]}>
          <Icon name="white-balance-sunny" size={18} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: SIZES.touchTarget, justifyContent: 'center', paddingRight: SPACING.xxs },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  option: { width: 31, height: 31, alignItems: 'center', justifyContent: 'center' },
  selectedOption: { borderRadius: RADIUS.pill, backgroundColor: colors.background },
}));
