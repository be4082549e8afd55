import { AppText } from '@Components/AppText';
import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Larger text above a draft would push its card out of view on a small phone. */
export const MAX_HEADER_FONT_SCALE = 1.2;

type TranscriptProps = {
  text: string;
  placeholder?: string;
  /** Reserves room for words to come, so that the sheet keeps its height while they arrive. */
  isLive?: boolean;
};

export function Transcript({ text, placeholder, isLive }: TranscriptProps): ReactElement {
  return (
    <AppText
      variant="heading"
      color={text ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      numberOfLines={isLive ? undefined : 3}
      style={[styles.text, isLive && styles.liveText]}
    >
      {text ? ASSISTANT_TEXT.quote(text) : placeholder}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  liveText: { minHeight: 170, userSelect: 'none' },
});
