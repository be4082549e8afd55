import { AppText } from '@Components/AppText';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type SettingsSectionProps = { title: string; footnote?: string; children: ReactNode };

/** A titled list with a divider between its children. */
export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row) => (
          <View key={row.key} style={styles.row}>
            {row}
          </View>
        ))}
      {footnote ? (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { marginTop: SPACING.sm },
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.track },
  footnote: { paddingTop: SPACING.sm },
}));
