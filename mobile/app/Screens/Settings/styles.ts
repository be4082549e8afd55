import { SPACING } from '@Constants/Theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ signOutButton: { marginTop: SPACING.lg } });
