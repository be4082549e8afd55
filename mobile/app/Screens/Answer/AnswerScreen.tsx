import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { HighlightedInput } from '@Components/Fields/HighlightedInput';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { ANSWER_TEXT as TEXT } from '@Constants/Text/answer';
import { MAX_MESSAGE_LENGTH } from '@daylark/core';
import { useScheduleItem } from '@Features/Events/useScheduleItem';
import { BookedScreen } from '@Features/Offers/BookedScreen';
import { truncateName } from '@Features/Offers/formatOffer';
import { useMeetingDetails } from '@Features/Offers/useMeetingDetails';
import { useCalendarCheck } from '@Features/Sharing/hooks/useCalendarCheck';
import { MessageBubble } from '@Features/Sharing/MessageBubble';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useServices } from '@Hooks/useServices';
import type { ScreenProps } from '@Types/navigation';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { MeetingChips } from './Components/MeetingChips';
import { ReplyBar } from './Components/ReplyBar';
import { TimeList } from './Components/TimeList';
import { useAnswer } from './hooks/useAnswer';
import { useReply } from './hooks/useReply';
import { styles } from './styles';

export function AnswerScreen({ navigation, route }: ScreenProps<'Answer'>): ReactElement {
  const { clipboard } = useServices();
  const answer = useAnswer(route.params?.offerId);
  const details = useMeetingDetails(answer.search.offer);
  const check = useCalendarCheck([
    ...answer.rows.map(({ interval }) => interval),
    ...answer.nearestSlots,
  ]);
  const reply = useReply(answer, details, check);
  // The event disappears if the server rejects it, which brings the times back.
  const bookedItem = useScheduleItem(reply.booked?.eventId ?? null);
  const { text, rows, matchingOffer } = answer;
  const title = useIsNarrowScreen() ? TEXT.shortTitle : TEXT.title;
  const isEmpty = text.trim() === '' && rows.length === 0;

  async function pasteMessage(): Promise<void> {
    const copiedText = await clipboard.readText().catch(() => '');
    Keyboard.dismiss();
    if (copiedText.trim()) answer.setText(copiedText.trim());
    else showNotice({ text: TEXT.emptyClipboard, tone: 'info' });
  }

  if (reply.booked && bookedItem) {
    const { isShared } = reply.booked;
    return (
      <BookedScreen
        title={title}
        item={bookedItem}
        note={isShared ? null : TEXT.unsent}
        replyButton={
          <Button
            variant="text"
            size="small"
            icon="send-outline"
            label={isShared ? TEXT.sendReplyAgain : TEXT.sendReply}
            onPress={() => void reply.shareAgain()}
          />
        }
        onUndo={reply.undoBooking}
      />
    );
  }

  return (
    <Screen
      title={title}
      right={
        <IconButton
          icon="clipboard-outline"
          label={TEXT.paste}
          onPress={() => void pasteMessage()}
        />
      }
      footer={rows.length > 0 && <ReplyBar answer={answer} reply={reply} check={check} />}
    >
      <View style={styles.message}>
        <HighlightedInput
          label={TEXT.field}
          placeholder={TEXT.placeholder}
          value={text}
          highlights={answer.highlights}
          hasError={false}
          right={
            text !== '' && (
              <IconButton
                variant="plain"
                icon="close"
                color="textMuted"
                label={TEXT.clear}
                onPress={() => answer.setText('')}
              />
            )
          }
          onChange={answer.setText}
          onSubmit={() => Keyboard.dismiss()}
        />
        {rows.length > 0 && <MeetingChips answer={answer} details={details} />}
      </View>
      {text.length > MAX_MESSAGE_LENGTH && <Banner tone="info" text={TEXT.tooLong} />}
      {matchingOffer && (
        <Banner
          tone="info"
          icon="send-clock-outline"
          text={TEXT.matchingOffer(matchingOffer.label && truncateName(matchingOffer.label))}
          actionLabel={TEXT.confirmOffer}
          onAction={() => answer.setOfferId(matchingOffer.id)}
        />
      )}
      {isEmpty && (
        <EmptyState
          pose="listening"
          title={TEXT.empty.title}
          text={TEXT.empty.text}
          actionLabel={TEXT.empty.action}
          onAction={() => void pasteMessage()}
        />
      )}
      {!isEmpty && rows.length === 0 && (
        <EmptyState
          compact
          title={TEXT.noTimes.title}
          text={TEXT.noTimes.text}
          actionLabel={TEXT.noTimes.action}
          onAction={() =>
            navigation.popTo('Tabs', {
              screen: 'Share',
              params: { offerId: answer.search.offer?.id },
            })
          }
        />
      )}
      {!isEmpty && <TimeList answer={answer} name={details.label} />}
      {rows.length > 0 && (
        <View style={styles.section}>
          <SectionHeader
            title={TEXT.reply}
            right={
              answer.slot && (
                <Button
                  variant="text"
                  size="small"
                  label={TEXT.suggestOthers}
                  onPress={() => answer.selectStart(null)}
                  style={styles.headerAction}
                />
              )
            }
          />
          {!answer.slot && answer.nearestSlots.length === 0 && (
            <Banner tone="warning" text={TEXT.noAlternative} />
          )}
          <View style={styles.reply}>
            <MessageBubble text={reply.text} />
          </View>
        </View>
      )}
    </Screen>
  );
}
