import { useIsOnline } from '@Hooks/useIsOnline';
import { useOpenPaywall } from '@Hooks/useOpenPaywall';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { useEffect, useState } from 'react';
import { Keyboard, type PressableProps } from 'react-native';

import type { CaptureResult } from '../audio/startClipCapture';
import { openHandover } from '../openHandover';
import { type AssistantProblem, type Conversation, useConversation } from './useConversation';
import { useRemainingRequests } from './useRemainingRequests';
import { useVoiceInput, type VoiceInput } from './useVoiceInput';

const HOLD_DELAY_MS = 200;
/** In points. A thumb that slides off the button keeps recording. */
const HOLD_RETENTION_OFFSET = 1000;

/** How a recording ends: on release, or on a second tap. */
type ListeningMode = 'hold' | 'tap';

export type Assistant = {
  isOpen: boolean;
  phase: 'ready' | 'listening' | 'working';
  listeningMode: ListeningMode;
  problem: AssistantProblem | undefined;
  remainingCount: number | null;
  conversation: Conversation;
  voice: VoiceInput;
  /** Makes a Pressable record while it is held. */
  holdProps: Pick<
    PressableProps,
    'delayLongPress' | 'pressRetentionOffset' | 'onLongPress' | 'onPressOut'
  >;
  toggleListening: () => void;
  /** Sends the failed request again, if there is one. */
  retryRequest: () => void;
  showPaywall: () => void;
  openSheet: () => void;
  closeSheet: () => void;
};

function getPhase({ status }: VoiceInput, { activity }: Conversation): Assistant['phase'] {
  if (status === 'starting' || status === 'listening') return 'listening';
  return status === 'finishing' || activity === 'sending' ? 'working' : 'ready';
}

export function useAssistant(): Assistant {
  const [isOpen, setIsOpen] = useState(false);
  const [listeningMode, setListeningMode] = useState<ListeningMode>('hold');
  const isOnline = useIsOnline();
  const openPaywall = useOpenPaywall();
  const voice = useVoiceInput();
  const navigation = useNavigation<RootNavigation>();
  const conversation = useConversation((handover) => {
    setIsOpen(false);
    openHandover(navigation, handover);
  });
  const { draft, input, activity, sendInput, setProblem } = conversation;
  const { cancelCapture, finishCapture } = voice;
  const remainingCount = useRemainingRequests(isOpen, draft?.id);
  const phase = getPhase(voice, conversation);
  // An answer or a correction does not count against the limit.
  const isOverLimit = remainingCount === 0 && draft?.status !== 'pending';

  useEffect(() => {
    // The count arrives just after a hold on the tab bar has started the microphone.
    if (isOverLimit) cancelCapture();
  }, [cancelCapture, isOverLimit]);

  function getProblem(): AssistantProblem | undefined {
    if (phase !== 'ready') return undefined;
    if (!isOnline && (!draft || conversation.problem === 'unavailable')) return 'offline';
    return isOverLimit && !draft ? 'dailyLimit' : conversation.problem;
  }

  function retryRequest(): void {
    if (input) void sendInput(input);
  }

  function showPaywall(): void {
    openPaywall('assistantRequestsPerDay', retryRequest);
  }

  function handleCaptureEnd(result: CaptureResult, text: string): void {
    if (result.type === 'recorded') void sendInput({ text, wavFile: result.wavFile });
    else setProblem(result.type === 'tooShort' ? undefined : result.type);
  }

  function startListening(mode: ListeningMode): void {
    setIsOpen(true);
    if (isOverLimit && isOpen) showPaywall();
    if (isOverLimit || activity || (!isOnline && !draft)) return;
    Keyboard.dismiss();
    setListeningMode(mode);
    voice.startCapture(handleCaptureEnd);
  }

  return {
    isOpen,
    phase,
    listeningMode,
    problem: getProblem(),
    remainingCount,
    conversation,
    voice,
    holdProps: {
      delayLongPress: HOLD_DELAY_MS,
      pressRetentionOffset: HOLD_RETENTION_OFFSET,
      onLongPress: () => startListening('hold'),
      onPressOut() {
        if (listeningMode === 'hold') finishCapture();
      },
    },
    toggleListening: phase === 'listening' ? finishCapture : () => startListening('tap'),
    retryRequest,
    showPaywall,
    openSheet: () => setIsOpen(true),
    closeSheet() {
      setIsOpen(false);
      cancelCapture();
      conversation.resetConversation();
    },
  };
}
