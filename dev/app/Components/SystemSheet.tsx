import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

type SystemSheetProps = { title: string; note: string; onCancel: () => void; children: ReactNode };

/** The frame of a sheet that stands in for one of the system's. */
export function SystemSheet({ title, note, onCancel, children }: SystemSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable aria-hidden focusable={false} onPress={onCancel} style={styles.backdrop} />
      <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
        <View>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {note}
          </AppText>
        </View>
        {children}
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  backdrop: { flex: 1 },
  sheet: {
    maxHeight: '90%',
    gap: SPACING.lg,
    margin: SPACING.sm,
    padding: SPACING.screen,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
}));
