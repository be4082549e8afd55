import { AppText } from '@Components/AppText';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import { OptionRow } from '@Components/OptionRow';
import { SegmentedControl } from '@Components/SegmentedControl';
import { Sheet } from '@Components/Sheet';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import {
  type BoardItem,
  type Edit,
  getItemColumn,
  getItemRecord,
  isGoalItem,
  TASK_STATUSES,
} from '@daylark/core';
import { useBoardOptions } from '@Features/Life/hooks/useBoardOptions';
import { FindTimeSheet } from '@Features/Planning/FindTimeSheet';
import { ScheduleTaskSheet } from '@Features/Planning/ScheduleTaskSheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ItemMove } from '../hooks/useItemMove';

const COLUMN_OPTIONS = TASK_STATUSES.map((value) => ({ value, label: TEXT.columnNames[value] }));

function DestinationFields({ item, move }: { item: BoardItem; move: ItemMove }): ReactElement {
  const boardOptions = useBoardOptions();
  const { title, boardId } = getItemRecord(item);

  return (
    <>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      <FieldFrame label={TEXT.column}>
        <SegmentedControl
          label={TEXT.column}
          options={COLUMN_OPTIONS}
          value={getItemColumn(item)}
          onChange={(column) => move.moveToColumn(item, column)}
        />
      </FieldFrame>
      {boardOptions.length > 1 && (
        <FieldFrame label={TEXT.title}>
          <View role="radiogroup" aria-label={TEXT.title}>
            {boardOptions.map((option) => (
              <OptionRow
                key={option.value}
                option={option}
                selected={option.value === boardId}
                onPress={() => move.moveToBoard(item, option)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </>
  );
}

export function MoveSheets({ move }: { move: ItemMove }): ReactElement {
  const { item, step } = move.state ?? {};
  const goal = item && isGoalItem(item) ? item.goal : null;
  const task = item && !isGoalItem(item) ? item : null;
  const timeSheetProps = {
    visible: step === 'time',
    onClose: move.endMove,
    onSubmit: item && ((edit: Edit) => move.submitSchedule(item, edit)),
  };

  return (
    <>
      <Sheet
        visible={step === 'destination'}
        title={goal ? TEXT.moveGoal : TEXT.moveTask}
        onClose={move.endMove}
      >
        {item && <DestinationFields item={item} move={move} />}
      </Sheet>
      <ScheduleTaskSheet task={task} {...timeSheetProps} />
      <FindTimeSheet goal={goal} {...timeSheetProps} />
    </>
  );
}
