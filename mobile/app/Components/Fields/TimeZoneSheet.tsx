import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { OptionRow } from '@Components/OptionRow';
import { Sheet } from '@Components/Sheet';
import { FIELDS_TEXT } from '@Constants/Text/controls';
import { SPACING } from '@Constants/Theme';
import { formatUtcOffset } from '@daylark/core';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { searchTimeZones, type TimeZoneOption } from '@Utils/timeZones';
import { type ReactElement, useMemo, useState } from 'react';
import { type ListRenderItemInfo, StyleSheet } from 'react-native';

import { TextField } from './TextField';
import type { PickerSheetProps } from './types';

type TimeZoneSheetProps = Omit<PickerSheetProps<string>, 'onSelect'> & {
  /** The epoch milliseconds at which UTC offsets are shown. */
  now: number;
  /** `city` is the one that the search matched, which may not be the one in the zone's name. */
  onSelect: (timeZone: string, city: string) => void;
  /** Adds a Remove button while `value` is set. */
  onClear?: () => void;
};

const TEXT = FIELDS_TEXT.timeZone;

function TimeZoneSearch({
  value,
  now,
  onSelect,
}: Pick<TimeZoneSheetProps, 'value' | 'now' | 'onSelect'>): ReactElement {
  const [query, setQuery] = useState('');
  const options = useMemo(() => searchTimeZones(query, value), [query, value]);

  return (
    <>
      <TextField
        label={TEXT.search}
        placeholder={TEXT.placeholder}
        value={query}
        onChange={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={options}
        keyExtractor={(option: TimeZoneOption) => option.timeZone}
        renderItem={({ item }: ListRenderItemInfo<TimeZoneOption>) => (
          <OptionRow
            option={{
              label: item.city,
              subtitle: item.region,
              detail: formatUtcOffset(now, item.timeZone),
            }}
            selected={item.timeZone === value}
            onPress={() => onSelect(item.timeZone, item.city)}
          />
        )}
        ListEmptyComponent={
          <EmptyState pose="listening" title={TEXT.emptyTitle} text={TEXT.emptyText} />
        }
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export function TimeZoneSheet({
  visible,
  onClose,
  title = TEXT.title,
  value,
  now,
  onSelect,
  onClear,
}: TimeZoneSheetProps): ReactElement {
  function selectTimeZone(timeZone: string, city: string): void {
    onClose();
    onSelect(timeZone, city);
  }

  function clearTimeZone(): void {
    onClose();
    onClear?.();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      scroll={false}
      headerRight={
        onClear &&
        value !== null && (
          <Button variant="text" size="small" label={TEXT.remove} onPress={clearTimeZone} />
        )
      }
    >
      <TimeZoneSearch value={value} now={now} onSelect={selectTimeZone} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.screen },
});
