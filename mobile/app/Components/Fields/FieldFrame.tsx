import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { SPACING } from '@Constants/Theme';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

export type FieldProps = {
  label: string;
  error?: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  /** Applies to the whole field, including its label. */
  style?: StyleProp<ViewStyle>;
};

/** The label, hint and error around a form control. */
export function FieldFrame({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle-outline" size={16} color="error" />
          <AppText variant="caption" color="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
});
