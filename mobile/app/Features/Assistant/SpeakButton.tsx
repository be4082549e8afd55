import { Lark } from '@Components/Lark';
import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { RADIUS } from '@Constants/Theme';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Assistant } from './hooks/useAssistant';

export const HALO_SIZE = 124;
const BUTTON_SIZE = 102;
const COMPACT_BUTTON_SIZE = 48;

/** Lasts as long as one audio chunk. */
export const LEVEL_TIMING = { duration: 100 };

type SpeakButtonProps = { assistant: Assistant; isCompact: boolean };

export function SpeakButton({ assistant, isCompact }: SpeakButtonProps): ReactElement {
  const styles = useStyles();
  const { phase, problem } = assistant;
  const { levels } = assistant.voice;
  const isListening = phase === 'listening';
  const restingPose = problem ? 'sleeping' : 'default';
  const pulseStyle = useAnimatedStyle(() => {
    const size = BUTTON_SIZE + (HALO_SIZE - BUTTON_SIZE) * (levels.get()[0] ?? 0);
    return { transform: [{ scale: withTiming(size / HALO_SIZE, LEVEL_TIMING) }] };
  });

  return (
    <View style={!isCompact && styles.halo}>
      {isListening && <Animated.View style={[styles.halo, styles.pulse, pulseStyle]} />}
      <Pressable
        role="button"
        aria-label={isListening ? ASSISTANT_TEXT.stopAndSend : ASSISTANT_TEXT.speak}
        disabled={phase === 'working' || problem === 'offline'}
        {...assistant.holdProps}
        onPress={assistant.toggleListening}
        style={({ pressed }) => [
          styles.button,
          isCompact && styles.compactButton,
          pressed && styles.pressed,
        ]}
      >
        {/* A browser ends a touch whose target is removed, as a change of pose would do. */}
        <View style={styles.mascot}>
          <Lark pose={isListening ? 'listening' : restingPose} size={isCompact ? 38 : 80} />
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: addAlpha(colors.primary, 0.22),
  },
  pulse: { position: 'absolute', backgroundColor: addAlpha(colors.primary, 0.45) },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  compactButton: { width: COMPACT_BUTTON_SIZE, height: COMPACT_BUTTON_SIZE },
  pressed: { transform: [{ scale: 0.96 }] },
  mascot: { marginBottom: 4, pointerEvents: 'none' },
}));
