import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type SettingsSectionProps = { title: string; footnote?: string; children: ReactNode };

/** A titled card with a divider between its children. */
export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.dividedRow}>
              {row}
            </View>
          ))}
      </Card>
      {footnote ? (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xxs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  footnote: { paddingHorizontal: SPACING.md },
}));
