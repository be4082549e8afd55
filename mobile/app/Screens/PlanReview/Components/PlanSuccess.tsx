import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Screen } from '@Components/Screen';
import { SuccessView } from '@Components/SuccessView';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { type Block, formatTimeRange, type LocalDate, toInterval } from '@daylark/core';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { useRecords } from '@Hooks/useRecords';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
    <Screen
      title={title}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={TEXT.viewCalendar}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date } })}
            style={styles.secondaryAction}
          />
          <Button
            label={TEXT.done}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            style={styles.primaryAction}
          />
        </View>
      }
    >
      <SuccessView title={TEXT.title} text={text}>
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
      </SuccessView>
    </Screen>
  );
}
