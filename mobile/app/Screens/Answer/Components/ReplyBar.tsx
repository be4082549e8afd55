import { Button } from '@Components/Button';
import { ANSWER_TEXT as TEXT } from '@Constants/Text/answer';
import { CheckStatus } from '@Features/Sharing/CheckStatus';
import type { CalendarCheck } from '@Features/Sharing/hooks/useCalendarCheck';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Answer } from '../hooks/useAnswer';
import type { Reply } from '../hooks/useReply';
import { styles } from '../styles';

type ReplyBarProps = { answer: Answer; reply: Reply; check: CalendarCheck };

export function ReplyBar({
  answer: { slot, nearestSlots },
  reply,
  check,
}: ReplyBarProps): ReactElement {
  const { pendingAction, sendReply } = reply;
  const isNarrow = useIsNarrowScreen();
  const hasTime = slot !== undefined || nearestSlots.length > 0;
  const mainAction = slot ? 'book' : 'counterOffer';

  return (
    <>
      <CheckStatus check={check} isFree={hasTime} />
      <View style={styles.actions}>
        {(slot !== undefined || !hasTime) && (
          <Button
            variant="secondary"
            label={TEXT.replyOnly}
            loading={pendingAction === 'replyOnly'}
            onPressIn={check.prepareCheck}
            onPress={() => void sendReply('replyOnly')}
            style={styles.action}
          />
        )}
        {hasTime && (
          <Button
            icon={isNarrow ? undefined : 'send-outline'}
            label={slot ? TEXT.bookAndReply : TEXT.sendCounterOffer}
            loading={pendingAction === mainAction}
            onPressIn={check.prepareCheck}
            onPress={() => void sendReply(mainAction)}
            style={styles.mainAction}
          />
        )}
      </View>
    </>
  );
}
