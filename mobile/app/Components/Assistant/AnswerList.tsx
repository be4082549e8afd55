import { Card } from '@Components/Card';
import type { IconName } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { type ColorToken, SPACING } from '@Constants/Theme';
import type { AnswerItem } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const ITEM_STYLES: Record<AnswerItem['kind'], { icon: IconName; color: ColorToken }> = {
  event: { icon: 'calendar-blank', color: 'accentBlue' },
  task: { icon: 'check-circle-outline', color: 'accentViolet' },
  freeTime: { icon: 'clock-outline', color: 'success' },
  example: { icon: 'microphone-outline', color: 'primaryText' },
};

type AnswerListProps = { items: AnswerItem[]; onSelect: (item: AnswerItem) => void };

export function AnswerList({ items, onSelect }: AnswerListProps): ReactElement {
  const { getAccent } = useTheme();
  return (
    <Card style={styles.card}>
      {items.map((item) => (
        <ListRow
          key={`${item.kind}:${item.id}`}
          icon={ITEM_STYLES[item.kind].icon}
          iconColor={getAccent(item.color ?? ITEM_STYLES[item.kind].color)}
          title={item.title}
          subtitle={item.detail}
          onPress={item.kind === 'freeTime' ? undefined : () => onSelect(item)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
