import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

/** A secondary button beside a wider primary one. Large text wraps them onto two rows. */
export const actionStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 5 },
});
