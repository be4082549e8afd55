import { SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { StyleSheet } from 'react-native';

/** A list row with a divider, whose pressable content lies beside a checkbox. */
export const useRowStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.track,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  doneTitle: { textDecorationLine: 'line-through' },
}));
