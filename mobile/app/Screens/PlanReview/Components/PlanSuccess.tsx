import { Card } from '@Components/Card';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { type Block, formatTimeRange, type LocalDate, toInterval } from '@daylark/core';
import { SavedScreen } from '@Features/Events/SavedScreen';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { useRecords } from '@Hooks/useRecords';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

import { styles } from '../styles';
import { TimelineRow } from './TimelineRow';

const TEXT = PLAN_TEXT.success;

type PlanSuccessProps = { title: string; date: LocalDate; blocks: Block[] };

export function PlanSuccess({ title, date, blocks }: PlanSuccessProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const records = useRecords();
  const user = useUser();
  const { getAccent } = useTheme();
  const eventIds = blocks.flatMap(({ id }) => records.block.get(id)?.eventId ?? []);
  const progress = useWriteProgress(eventIds);
  const text = progress ? formatWriteProgress(TEXT.subject(eventIds.length), progress) : '';

  return (
    <SavedScreen
      screenTitle={title}
      date={date}
      onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
      title={TEXT.title}
      text={text}
    >
      <Card style={styles.approvedBlocks}>
        {blocks.map((block) => {
          const { color, ...appearance } = getBlockAppearance(records, block);
          const time = formatTimeRange(toInterval(block), user);
          return (
            <TimelineRow
              key={block.id}
              {...appearance}
              time={time}
              accentColor={getAccent(color)}
            />
          );
        })}
      </Card>
    </SavedScreen>
  );
}
