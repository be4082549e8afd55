import { SPACING } from '@Constants/Theme';
import { type BoardItem, getItemRecord } from '@daylark/core';
import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

type ItemListProps<Item> = FlatListProps<Item> & {
  ref?: Ref<FlatList<Item>>;
  paddingBottom?: number;
};

/** The whole rows that fit on a phone 844 points tall. */
const VISIBLE_ROW_COUNT = 10;

function getItemKey(item: BoardItem): string {
  return getItemRecord(item).id;
}

/** A virtualized list of tasks and goals for a Screen with `scroll={false}`. */
export function ItemList<Item extends BoardItem>({
  paddingBottom = SPACING.sm,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  return (
    <FlatList
      keyExtractor={getItemKey}
      initialNumToRender={VISIBLE_ROW_COUNT}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
