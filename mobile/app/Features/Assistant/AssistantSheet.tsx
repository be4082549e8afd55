import { Banner } from '@Components/Banner';
import { Sheet } from '@Components/Sheet';
import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { type AssistantDraft, isCompleteDraft } from '@daylark/core';
import { type ReactElement, useState } from 'react';

import { AssistantHeader } from './AssistantHeader';
import { DraftView } from './DraftView';
import { ExampleGrid } from './ExampleGrid';
import { DraftButtons, RecordingButtons } from './FooterButtons';
import type { Assistant } from './hooks/useAssistant';
import { useDraftActions } from './hooks/useDraftActions';
import { isMicrophoneProblem, ProblemView } from './ProblemView';
import { RequestField } from './RequestField';
import { Transcript } from './Transcript';

function getFieldText(draft: AssistantDraft | undefined): { label: string; placeholder?: string } {
  if (draft?.status !== 'pending') return ASSISTANT_TEXT.fields.request;
  return draft.question ? ASSISTANT_TEXT.fields.answer : ASSISTANT_TEXT.fields.correction;
}

export function AssistantSheet({ assistant }: { assistant: Assistant }): ReactElement {
  const { phase, problem, conversation, voice, closeSheet } = assistant;
  const { draft, errorText, sendInput } = conversation;
  const actions = useDraftActions(assistant);
  const [typingDraftId, setTypingDraftId] = useState<string>();
  const isConfirmable = !problem && draft?.status === 'pending' && isCompleteDraft(draft);
  const isFieldCollapsed = isConfirmable && typingDraftId !== draft.id;
  // Typed requests do not need the speech model, which can be the only part that is unavailable.
  const isSpeechFailure = problem === 'unavailable' && conversation.input?.wavFile !== undefined;
  const canType = !problem || isMicrophoneProblem(problem) || isSpeechFailure;
  const isHeld = phase === 'listening' && assistant.listeningMode === 'hold';

  function renderContent(): ReactElement {
    if (phase !== 'ready') {
      const text = voice.status === 'idle' ? conversation.input?.text : voice.liveTranscript;
      const placeholder = voice.status === 'listening' ? ASSISTANT_TEXT.listening : '';
      return <Transcript isLive text={text ?? ''} placeholder={placeholder} />;
    }
    if (problem) {
      return (
        <ProblemView problem={problem} assistant={assistant} onOpenEditor={actions.openEditor} />
      );
    }
    if (draft) {
      return (
        <DraftView
          draft={draft}
          isSaveUnknown={conversation.isSaveUnknown}
          onSend={(input) => void sendInput(input)}
          onOpenItem={actions.openItem}
          onClose={closeSheet}
        />
      );
    }
    return (
      <ExampleGrid
        remainingCount={assistant.remainingCount}
        onSelect={(text) => void sendInput({ text })}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (isHeld || phase === 'working' || !canType) return null;
    if (phase === 'listening') {
      return (
        <RecordingButtons
          canSend={voice.status === 'listening'}
          onCancel={voice.cancelCapture}
          onSend={voice.finishCapture}
        />
      );
    }
    return (
      <>
        {!isFieldCollapsed && (
          <RequestField
            {...getFieldText(draft)}
            autoFocus={isConfirmable}
            value={conversation.typedText}
            onChange={conversation.setTypedText}
            onSubmit={(text) => void sendInput({ text })}
          />
        )}
        {isConfirmable && (
          <DraftButtons
            isConfirming={conversation.activity === 'confirming'}
            onCancel={closeSheet}
            onEdit={() => actions.editDraft(draft)}
            onConfirm={() => actions.confirmDraft(draft)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      visible={assistant.isOpen}
      label={ASSISTANT_TEXT.sheetLabel}
      isPanLocked={isHeld}
      footer={renderFooter()}
      onClose={closeSheet}
    >
      <AssistantHeader
        assistant={assistant}
        onTypeInstead={
          phase === 'ready' && isFieldCollapsed ? () => setTypingDraftId(draft.id) : undefined
        }
      />
      {phase === 'ready' && errorText ? <Banner tone="error" text={errorText} /> : null}
      {renderContent()}
    </Sheet>
  );
}
