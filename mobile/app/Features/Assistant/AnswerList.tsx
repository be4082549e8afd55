import type { IconName } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import type { ColorToken } from '@Constants/Theme';
import type { AnswerItem } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DoneCheckbox } from './DoneCheckbox';

const ITEM_STYLES: Record<AnswerItem['kind'], { icon: IconName; color: ColorToken }> = {
  event: { icon: 'calendar-blank', color: 'accentBlue' },
  block: { icon: 'calendar-check-outline', color: 'accentViolet' },
  session: { icon: 'flag-outline', color: 'success' },
  task: { icon: 'format-list-checks', color: 'accentViolet' },
  freeTime: { icon: 'clock-outline', color: 'success' },
  example: { icon: 'microphone-outline', color: 'primaryText' },
};

type AnswerListProps = {
  items: AnswerItem[];
  onSelect: (item: AnswerItem) => void;
  /** Called when the list's only item is marked done. */
  onDone: () => void;
};

export function AnswerList({ items, onSelect, onDone }: AnswerListProps): ReactElement {
  const { getAccent } = useTheme();
  return (
    <View>
      {items.map((item) => (
        <ListRow
          key={`${item.kind}:${item.id}`}
          icon={ITEM_STYLES[item.kind].icon}
          iconColor={getAccent(item.color ?? ITEM_STYLES[item.kind].color)}
          title={item.title}
          subtitle={item.detail}
          right={
            (item.kind === 'task' || item.kind === 'session') && (
              <DoneCheckbox item={item} onDone={items.length === 1 ? onDone : undefined} />
            )
          }
          onPress={item.kind === 'freeTime' ? undefined : () => onSelect(item)}
        />
      ))}
    </View>
  );
}
