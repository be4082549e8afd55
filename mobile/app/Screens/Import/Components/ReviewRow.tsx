import { Checkbox } from '@Components/Checkbox';
import { ItemCard } from '@Components/ItemCard';
import { IMPORT_TEXT, IMPORT_TYPE_TEXT } from '@Constants/Text/imports';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { formatRelativeDate, formatWallTime, isEventItem, type ReviewItem } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Review } from '../hooks/useReview';
import { ITEM_APPEARANCE } from '../itemAppearance';
import { EventSwitch } from './EventSwitch';
import { ExistingTaskNote } from './ExistingTaskNote';

const TEXT = IMPORT_TEXT.review;

type ReviewRowProps = ReviewItem & {
  showsPage: boolean;
  onEdit: (index: number) => void;
  onOverride: Review['overrideItems'];
};

export const ReviewRow = memo(function ReviewRow(props: ReviewRowProps): ReactElement {
  const { index, title, date, time, type, eventMin, source, isSelected, showsPage } = props;
  const today = useToday();
  const user = useUser();
  const { clockFormat } = user;
  const color = isSelected ? ITEM_APPEARANCE[type].color : 'textMuted';
  const day = date ? formatRelativeDate(date, today, user) : TEXT.noDate;
  const due = date && time ? TASKS_TEXT.dayAtTime(day, formatWallTime(time, clockFormat)) : day;
  const isMoved = props.group === 'moved';
  const existingTaskId = source?.existingTaskId ?? source?.movedTaskId;
  const offersEvent =
    isSelected &&
    !isMoved &&
    date !== null &&
    time !== null &&
    (eventMin !== null || isEventItem(type, source));

  return (
    <ItemCard
      plain
      color={color}
      icon={ITEM_APPEARANCE[type].icon}
      title={title}
      subtitle={`${due} · ${IMPORT_TYPE_TEXT[type].name}`}
      caption={
        source
          ? TEXT.formatSource(source.sourceLine, showsPage ? source.page : null)
          : TEXT.addedByUser
      }
      right={
        <Checkbox
          checked={isSelected}
          color={color}
          label={title}
          onChange={(checked) => props.onOverride([index], { isSelected: checked })}
        />
      }
      onPress={() => props.onEdit(index)}
    >
      {existingTaskId || offersEvent ? (
        <>
          {existingTaskId ? <ExistingTaskNote taskId={existingTaskId} isMoved={isMoved} /> : null}
          {offersEvent && (
            <View role="group" aria-label={title}>
              <EventSwitch
                item={props}
                source={source}
                onChange={(value) => props.onOverride([index], { eventMin: value })}
              />
            </View>
          )}
        </>
      ) : null}
    </ItemCard>
  );
});
