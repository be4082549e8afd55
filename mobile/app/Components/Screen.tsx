import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { SPACING } from '@Constants/Theme';
import { ScreenReadyContext } from '@Contexts/ScreenReadyContext';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useNavigation } from '@react-navigation/native';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenHeader } from './ScreenHeader';
import { ThemedRefreshControl } from './ThemedRefreshControl';

type ScreenProps = {
  title: string | ReactElement;
  isTab?: boolean;
  /** Defaults to the Back button on a stack screen; `null` leaves the side empty. */
  left?: ReactNode;
  right?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * When false, children fill the screen without padding and extend under the tab bar, so a
   * list pads its own content with `SPACING.screen` and `useBottomInset`.
   */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshing?: boolean;
  onRefresh?: () => void;
  children?: ReactNode;
};

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={CONTROLS_TEXT.back}
      onPress={() => navigation.goBack()}
    />
  );
}

export function Screen({
  title,
  isTab = false,
  left,
  right,
  footer,
  scroll = true,
  scrollRef,
  refreshing = false,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset(isTab);
  const isReady = useContext(ScreenReadyContext);

  return (
    <KeyboardSafeView
      isTab={isTab}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader
        title={title}
        left={left === undefined && !isTab ? <BackButton /> : left}
        right={right}
      />
      {!isReady ? null : scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: footer ? SPACING.lg : bottomInset },
          ]}
          refreshControl={
            onRefresh && <ThemedRefreshControl refreshing={refreshing} onRefresh={onRefresh} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {isReady && footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.screen,
  },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.screen },
}));
