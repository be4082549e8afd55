import { AppText } from '@Components/AppText';
import { LoadingState } from '@Components/LoadingState';
import { OptionRow } from '@Components/OptionRow';
import { Sheet } from '@Components/Sheet';
import { RISK_TEXT as TEXT } from '@Constants/Text/risks';
import { listRemedies, type RecordSet, type Task } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useToday } from '@Hooks/useToday';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { type RemedyAction, toRemedyAction } from './remedyActions';

type MakeRoomSheetProps = {
  records: RecordSet;
  task: Task;
  summary: string;
  visible: boolean;
  onClose: () => void;
  onSelect: (action: RemedyAction) => void;
};

export function MakeRoomSheet(props: MakeRoomSheetProps): ReactElement {
  const { records, task, summary, visible, onClose, onSelect } = props;
  const now = useNow();
  const today = useToday();
  // Each remedy costs a forecast, so the sheet is painted first.
  const isReady = useDeferredValue(visible);
  const actions = useMemo(
    () =>
      isReady && visible
        ? listRemedies(records, { taskId: task.id, now }).flatMap(
            (remedy) => toRemedyAction(remedy, { records, task, today, now }) ?? [],
          )
        : null,
    [isReady, visible, records, task, now, today],
  );

  return (
    <Sheet visible={visible} onClose={onClose} title={TEXT.makeRoom}>
      <View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {task.title || TEXT.unnamedTask}
        </AppText>
        <AppText variant="label" color="textMuted">
          {actions ? `${summary}. ${actions.length > 0 ? TEXT.intro : TEXT.noRemedy}` : summary}
        </AppText>
      </View>
      {!actions && <LoadingState />}
      <View>
        {actions?.map((action) => (
          <OptionRow
            key={action.option.label}
            option={action.option}
            onPress={() => {
              onClose();
              onSelect(action);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
