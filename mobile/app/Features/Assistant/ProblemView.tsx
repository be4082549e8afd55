import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ASSISTANT_PROBLEM_TEXT as TEXT, ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { SPACING } from '@Constants/Theme';
import { useServices } from '@Hooks/useServices';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assistant } from './hooks/useAssistant';
import type { AssistantProblem } from './hooks/useConversation';
import type { DraftActions } from './hooks/useDraftActions';

type ProblemViewProps = {
  problem: AssistantProblem;
  assistant: Assistant;
  onOpenEditor: DraftActions['openEditor'];
};

/** Whether a typed request still works. */
export function isMicrophoneProblem(problem: AssistantProblem): boolean {
  return problem === 'permissionDenied' || problem === 'microphoneFailed';
}

export function ProblemView({ problem, assistant, onOpenEditor }: ProblemViewProps): ReactElement {
  const { device } = useServices();
  const { draft, input, setProblem } = assistant.conversation;
  const remedy = {
    permissionDenied: { label: TEXT.openSettings, onPress: () => void device.openSettings() },
    microphoneFailed: { label: TEXT.tryAgain, onPress: assistant.toggleListening },
    dailyLimit: { label: TEXT.seePro, onPress: assistant.showPaywall },
    unavailable: { label: TEXT.tryAgain, onPress: assistant.retryRequest },
    offline: null,
  }[problem];

  return (
    <View style={styles.container}>
      <View role="alert" style={styles.message}>
        <AppText role="heading" variant="heading" style={styles.text}>
          {TEXT[problem].title}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          {TEXT[problem].text}
        </AppText>
        {input?.text ? (
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.text}>
            {ASSISTANT_TEXT.quote(input.text)}
          </AppText>
        ) : null}
      </View>
      {remedy && <Button {...remedy} />}
      {!isMicrophoneProblem(problem) && (
        <View style={styles.editors}>
          <Button
            variant="secondary"
            label={TEXT.newEvent}
            onPress={() => onOpenEditor('EventEditor')}
            style={styles.editor}
          />
          <Button
            variant="secondary"
            label={TEXT.newTask}
            onPress={() => onOpenEditor('TaskEditor')}
            style={styles.editor}
          />
        </View>
      )}
      {draft?.status === 'pending' && (
        <Button variant="text" label={TEXT.backToDraft} onPress={() => setProblem(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  message: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: SPACING.md,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  editors: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  editor: { flexGrow: 1, minWidth: '45%' },
});
