import { SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.border },
  footnote: { marginTop: SPACING.xs, textAlign: 'center' },
}));
