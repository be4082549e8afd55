import { Banner } from '@Components/Banner';
import { IconButton } from '@Components/IconButton';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '@Constants/Theme';
import { useBottomInset } from '@Hooks/useBottomInset';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { NoticeMessage } from '@Utils/showNotice';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';

const ENTRY_ANIMATION = FadeInDown.duration(ANIMATION_DURATION_MS);

function NoticeCard({ message }: { message: NoticeMessage }): ReactElement {
  const styles = useStyles();
  // The tab bar's inset also clears the row of buttons at the bottom of a screen or a sheet.
  const marginBottom = useBottomInset(true);
  const { text, tone = 'success', actionLabel, onAction } = message.notice;

  function handleAction(): void {
    hideMessage();
    onAction?.();
  }

  return (
    <Animated.View
      key={text}
      entering={ENTRY_ANIMATION}
      style={[styles.container, { marginBottom }]}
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

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** Shows notices above the tab bar and the keyboard, raised by a further `offset` points. */
export function NoticeHost({ offset }: { offset: number }): ReactElement {
  const bottom = useKeyboardHeight() + offset;
  // The library's own exit animation discards a message that is shown while it runs.
  return <FlashMessage position={{ bottom }} animated={false} MessageComponent={NoticeCard} />;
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
