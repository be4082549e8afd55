import { Banner } from '@Components/Banner';
import { IconButton } from '@Components/IconButton';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '@Constants/Theme';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { NoticeMessage } from '@Utils/showNotice';
import type { ReactElement } from 'react';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ENTRY_ANIMATION = FadeInUp.duration(ANIMATION_DURATION_MS);

function NoticeCard({ message }: { message: NoticeMessage }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { text, tone = 'success', actionLabel, onAction } = message.notice;

  function handleAction(): void {
    hideMessage();
    onAction?.();
  }

  return (
    <Animated.View
      key={text}
      entering={ENTRY_ANIMATION}
      style={[styles.container, { marginTop: insets.top + SPACING.xs }]}
    >
      <Banner
        tone={tone}
        text={text}
        actionLabel={actionLabel}
        onAction={handleAction}
        right={
          <IconButton
            icon="close"
            variant="plain"
            color="textMuted"
            label={CONTROLS_TEXT.dismissNotice}
            onPress={hideMessage}
          />
        }
        style={styles.card}
      />
    </Animated.View>
  );
}

export function NoticeHost(): ReactElement {
  // The library's own exit animation discards a message that is shown while it runs.
  return <FlashMessage position="top" animated={false} MessageComponent={NoticeCard} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginHorizontal: SPACING.md },
  card: {
    minHeight: SIZES.field,
    borderWidth: 1,
    borderColor: addAlpha(colors.text, 0.1),
    boxShadow: `0 6px 20px ${addAlpha(colors.backdrop, 0.25)}`,
  },
}));
