import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { SPACING } from '@Constants/Theme';
import {
  formatDate,
  formatTimeRange,
  type Interval,
  type SlotProblem,
  toLocalDate,
} from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type SlotProblemCardProps = { problem: SlotProblem; onRemove: () => void; onKeep: () => void };

const TEXT = SLOT_MESSAGE_TEXT.problems;

export function SlotProblemCard({ problem, onRemove, onKeep }: SlotProblemCardProps): ReactElement {
  const user = useUser();
  const { slot, status, conflicts, replacement } = problem;
  const formatSlot = (interval: Interval): string =>
    `${formatDate(toLocalDate(interval.start, user.timeZone), user)}, ${formatTimeRange(interval, user)}`;

  return (
    <Card color="warning" label={formatSlot(slot)} style={styles.card}>
      <View style={styles.row}>
        <Icon
          name={status === 'past' ? 'clock-alert-outline' : 'calendar-remove'}
          color="warning"
        />
        <View style={styles.text}>
          <AppText style={styles.invalidTime}>{formatSlot(slot)}</AppText>
          <AppText variant="caption" color="warning" numberOfLines={2}>
            {status === 'past' ? TEXT.past : TEXT.formatConflict(conflicts[0]?.title)}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Icon name="arrow-right-bottom" color={replacement ? 'success' : 'textMuted'} />
        <View style={styles.text}>
          {replacement && <AppText variant="bodyStrong">{formatSlot(replacement)}</AppText>}
          <AppText variant="caption" color={replacement ? 'success' : 'textMuted'}>
            {replacement ? TEXT.replacement : TEXT.noReplacement}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button variant="secondary" size="small" label={TEXT.remove} onPress={onRemove} />
        {status === 'taken' && (
          <Button variant="secondary" size="small" label={TEXT.keep} onPress={onKeep} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  invalidTime: { textDecorationLine: 'line-through' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
