import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { ProgressBar } from '@Components/ProgressBar';
import { HOME_TEXT } from '@Constants/Text/home';
import { SPACING } from '@Constants/Theme';
import { DAY_MS, formatDuration, MINUTE_MS, type ScheduleItem } from '@daylark/core';
import { useCompleteBlock } from '@Features/Events/useSetBlockStatus';
import { useNow } from '@Hooks/useNow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgendaItemCard } from './AgendaItemCard';

type CurrentItemCardProps = { item: ScheduleItem; onOpen: (eventId: string) => void };

export function CurrentItemCard({ item, onOpen }: CurrentItemCardProps): ReactElement {
  const now = useNow();
  const completeBlock = useCompleteBlock();
  const { block, color, start, end, allDay } = item;
  const hasProgress = !allDay && end - now <= DAY_MS;

  return (
    <Card color={color} dashed={block !== null} style={styles.card}>
      <AgendaItemCard item={item} countdown={null} onOpen={onOpen} />
      {hasProgress && (
        <View style={styles.footer}>
          <View style={styles.progress}>
            <AppText variant="caption" color="textMuted">
              {HOME_TEXT.agenda.remaining(formatDuration(Math.ceil((end - now) / MINUTE_MS)))}
            </AppText>
            <ProgressBar value={(now - start) / (end - start)} color={color} />
          </View>
          {block && (
            <Button
              size="small"
              icon="check"
              label={HOME_TEXT.agenda.markDone}
              onPress={() => completeBlock(block)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  progress: { flexGrow: 1, gap: SPACING.xs, paddingBottom: 6 },
});
