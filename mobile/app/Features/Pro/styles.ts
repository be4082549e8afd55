import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ centeredText: { textAlign: 'center' } });
