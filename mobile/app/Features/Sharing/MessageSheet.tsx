import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { SLOT_MESSAGE_TEXT as TEXT } from '@Constants/Text/slotMessage';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { actionStyles } from './actionStyles';
import { CheckStatus } from './CheckStatus';
import type { CalendarCheck } from './hooks/useCalendarCheck';
import type { MessageSender } from './hooks/useSendMessage';
import { getProblemKey, type SlotProblems } from './hooks/useSlotProblems';
import { MessageBubble } from './MessageBubble';
import { SlotProblemCard } from './SlotProblemCard';
import { StatusLine } from './StatusLine';

type MessageSheetProps = {
  visible: boolean;
  onClose: () => void;
  text: string;
  slotProblems: SlotProblems;
  sender: MessageSender;
  check: CalendarCheck;
  /** The option rows. */
  children: ReactNode;
};

function ReplaceButton({ problems, replaceSelection }: SlotProblems): ReactElement {
  const isSingle = problems.length === 1;
  if (problems.every(({ replacement }) => !replacement)) {
    const label = isSingle ? TEXT.problems.remove : TEXT.problems.removeAll;
    return <Button label={label} onPress={replaceSelection} />;
  }
  const label = isSingle ? TEXT.problems.replace : TEXT.problems.replaceAll;
  return <Button icon="swap-horizontal" label={label} onPress={replaceSelection} />;
}

function SendButtons({
  sender: { pendingMethod, sendMessage },
  check,
}: Pick<MessageSheetProps, 'sender' | 'check'>): ReactElement {
  return (
    <View style={actionStyles.row}>
      <Button
        variant="secondary"
        icon="content-copy"
        label={TEXT.copy}
        loading={pendingMethod === 'copy'}
        onPressIn={check.prepareCheck}
        onPress={() => void sendMessage('copy')}
        style={actionStyles.secondary}
      />
      <Button
        icon="send"
        label={TEXT.send}
        loading={pendingMethod === 'share'}
        onPressIn={check.prepareCheck}
        onPress={() => void sendMessage('share')}
        style={actionStyles.primary}
      />
    </View>
  );
}

export function MessageSheet({
  visible,
  onClose,
  text,
  slotProblems,
  sender,
  check,
  children,
}: MessageSheetProps): ReactElement {
  const { problems, keptCount, removeSlot, keepSlot } = slotProblems;
  const hasProblems = problems.length > 0;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={TEXT.title}
      footer={
        <>
          <CheckStatus check={check} isFree={!hasProblems && keptCount === 0} />
          {keptCount > 0 && (
            <StatusLine
              icon="alert-outline"
              color="warning"
              text={TEXT.problems.formatKept(keptCount)}
            />
          )}
          {hasProblems ? (
            <ReplaceButton {...slotProblems} />
          ) : (
            <SendButtons sender={sender} check={check} />
          )}
        </>
      }
    >
      {problems.map((problem) => (
        <SlotProblemCard
          key={getProblemKey(problem)}
          problem={problem}
          onRemove={() => removeSlot(problem)}
          onKeep={() => keepSlot(problem)}
        />
      ))}
      <MessageBubble text={text} />
      {!hasProblems && children}
    </Sheet>
  );
}
