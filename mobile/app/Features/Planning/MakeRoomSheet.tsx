import { AppText } from '@Components/AppText';
import { LoadingState } from '@Components/LoadingState';
import { type OptionContent, OptionRow } from '@Components/OptionRow';
import { Sheet } from '@Components/Sheet';
import { RISK_TEXT as TEXT } from '@Constants/Text/risks';
import { listRemedies, type LocalDate, type RecordSet, type Task } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useToday } from '@Hooks/useToday';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { type RemedyAction, toRemedyAction } from './remedyActions';

type MakeRoomSheetProps = {
  records: RecordSet;
  task: Task;
  summary: string;
  /** False in an editor, whose unsaved values Plan Review would not see. */
  canReplan: boolean;
  visible: boolean;
  onClose: () => void;
  onSelect: (action: RemedyAction) => void;
};

type RemedyRow = RemedyAction | { option: OptionContent; date: LocalDate };

const REPLAN_OPTION: OptionContent = {
  icon: 'refresh',
  label: TEXT.remedies.replan,
  subtitle: TEXT.remedies.replanHint,
};

export function MakeRoomSheet(props: MakeRoomSheetProps): ReactElement {
  const { records, task, summary, canReplan, visible, onClose, onSelect } = props;
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const today = useToday();
  // Each remedy costs a forecast, so the sheet is painted first.
  const isReady = useDeferredValue(visible);
  const rows = useMemo(() => {
    if (!isReady || !visible) return null;
    return listRemedies(records, { taskId: task.id, now }).flatMap((remedy): RemedyRow[] => {
      if (remedy.type === 'replan')
        return canReplan ? [{ option: REPLAN_OPTION, date: remedy.date }] : [];
      const action = toRemedyAction(remedy, { records, task, today, now });
      return action ? [action] : [];
    });
  }, [isReady, visible, records, task, now, today, canReplan]);

  function selectRow(row: RemedyRow): void {
    onClose();
    if ('date' in row) navigation.navigate('PlanReview', { date: row.date, isReplan: true });
    else onSelect(row);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={TEXT.makeRoom}>
      <View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {task.title || TEXT.unnamedTask}
        </AppText>
        <AppText variant="label" color="textMuted">
          {rows ? `${summary}. ${rows.length > 0 ? TEXT.intro : TEXT.noRemedy}` : summary}
        </AppText>
      </View>
      {!rows && <LoadingState />}
      <View>
        {rows?.map((row) => (
          <OptionRow key={row.option.label} option={row.option} onPress={() => selectRow(row)} />
        ))}
      </View>
    </Sheet>
  );
}
