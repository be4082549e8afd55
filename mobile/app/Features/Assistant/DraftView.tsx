import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { DRAFT_TEXT } from '@Constants/Text/assistant';
import { SPACING } from '@Constants/Theme';
import { type AnswerItem, type AssistantDraft, isCompleteDraft } from '@daylark/core';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AnswerList } from './AnswerList';
import type { AssistantInput } from './assistantApi';
import { ChoiceList } from './ChoiceList';
import { DraftCard } from './DraftCard';
import { Transcript } from './Transcript';

type DraftViewProps = {
  draft: AssistantDraft;
  isSaveUnknown: boolean;
  onSend: (input: AssistantInput) => void;
  onOpenItem: (item: AnswerItem) => void;
  onClose: () => void;
};

/** The request, followed by Lark's draft, question, answer or refusal. */
export function DraftView({
  draft,
  isSaveUnknown,
  onSend,
  onOpenItem,
  onClose,
}: DraftViewProps): ReactElement {
  const { answer, items = [] } = draft.actionType === 'query' ? draft.payload : {};
  const responseText = draft.message ?? draft.question ?? answer;
  const transcript = [draft.transcript, ...draft.replies.slice(-1)].join(' … ');
  // Notices below a long card would be out of view.
  const hasLongCard = draft.actionType === 'planWeek';
  const notices = draft.notices.map((notice) => <Banner key={notice} tone="info" text={notice} />);

  useEffect(() => {
    const actionName =
      draft.actionType === 'query' ? '' : DRAFT_TEXT.actions[draft.actionType].name;
    AccessibilityInfo.announceForAccessibility(responseText ?? DRAFT_TEXT.heading(actionName));
  }, [draft, responseText]);

  return (
    <>
      {transcript ? <Transcript text={transcript} /> : null}
      {responseText ? <AppText style={styles.response}>{responseText}</AppText> : null}
      {draft.question && draft.choices.length > 0 ? (
        <ChoiceList
          choices={draft.choices}
          onSelect={({ id, label }) => onSend({ text: label, choiceId: id })}
        />
      ) : null}
      {items.length > 0 && (
        <AnswerList
          items={items}
          onDone={onClose}
          onSelect={(item) =>
            item.kind === 'example' ? onSend({ text: item.title }) : onOpenItem(item)
          }
        />
      )}
      {hasLongCard && notices}
      {isCompleteDraft(draft) && <DraftCard action={draft} isSaveUnknown={isSaveUnknown} />}
      {!hasLongCard && notices}
    </>
  );
}

const styles = StyleSheet.create({
  response: { marginBottom: SPACING.xs, textAlign: 'center' },
});
