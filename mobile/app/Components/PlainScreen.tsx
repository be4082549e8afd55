import { SPACING } from '@Constants/Theme';
import { useBottomInset } from '@Hooks/useBottomInset';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';

/** A scrolling screen with no header. Unlike `Screen`, it also works outside the navigator. */
export function PlainScreen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();

  return (
    <KeyboardSafeView style={[styles.screen, { paddingTop }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.screen },
}));
