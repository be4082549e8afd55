import type { ThemeColor } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { TextStyle } from 'react-native';

const useTokenStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

/** The text style for `color`. A token's style is shared, since nearly every text uses one. */
export function useColorStyle(color: ThemeColor): TextStyle {
  return useTokenStyles()[color] ?? { color };
}
