import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { FONTS, SIZES, SPACING } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Assistant } from './hooks/useAssistant';
import { LevelBars } from './LevelBars';
import { SpeakButton } from './SpeakButton';
import { MAX_HEADER_FONT_SCALE } from './Transcript';

type AssistantHeaderProps = { assistant: Assistant; onTypeInstead?: () => void };

function getHint({ phase, problem, voice, listeningMode, conversation }: Assistant): string | null {
  const { hints } = ASSISTANT_TEXT;
  if (voice.status === 'starting') return hints.starting;
  if (phase === 'listening') return hints[listeningMode];
  if (phase === 'working') return hints.working;
  if (problem) return null;
  if (!conversation.draft) return hints.idle;
  return conversation.draft.question ? hints.reply : hints.again;
}

export function AssistantHeader({ assistant, onTypeInstead }: AssistantHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { phase, problem, voice, conversation } = assistant;
  // The button stays mounted in both layouts, so a hold that began on the small one continues.
  const isCompact = phase !== 'listening' && Boolean(problem ?? conversation.draft);
  const hint = onTypeInstead ? ASSISTANT_TEXT.hints.againOr : getHint(assistant);

  return (
    <View style={isCompact && styles.compactHeader}>
      <View style={styles.buttonRow}>
        {phase === 'listening' && <LevelBars levels={voice.levels} />}
        <SpeakButton assistant={assistant} isCompact={isCompact} />
      </View>
      {hint ? (
        <View style={[styles.hintRow, isCompact && styles.compactHintRow]}>
          {phase === 'working' && <ActivityIndicator aria-hidden color={colors.primaryText} />}
          <AppText
            variant="label"
            color="textMuted"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={!isCompact && styles.hint}
          >
            {hint}
          </AppText>
          {onTypeInstead && (
            <Touchable onPress={onTypeInstead} style={styles.link}>
              <AppText
                variant="label"
                color="primaryText"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.linkText}
              >
                {ASSISTANT_TEXT.typeInstead}
              </AppText>
            </Touchable>
          )}
        </View>
      ) : null}
      <View style={[styles.close, isCompact && styles.compactClose]}>
        <IconButton icon="close" label={CONTROLS_TEXT.close} onPress={assistant.closeSheet} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttonRow: { alignItems: 'center' },
  hintRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  compactHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SIZES.touchTarget,
  },
  compactHintRow: { flex: 1, justifyContent: 'flex-start', columnGap: SPACING.xs, marginBottom: 0 },
  compactClose: { top: SPACING.xxs },
  hint: { textAlign: 'center' },
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginVertical: -SPACING.md },
  linkText: { fontFamily: FONTS.semiBold },
  close: { position: 'absolute', top: -SPACING.xs, right: 0 },
});
