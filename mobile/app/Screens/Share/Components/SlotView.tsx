import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayList } from './DayList';
import { Timeline } from './Timeline';
import type { PickerViewProps } from './types';

type SlotViewProps = PickerViewProps & { showsTimeline: boolean };

/** Mounts in a deferred render, so that the tab's first frame waits only for the picks and Send. */
export function SlotView({ showsTimeline, ...viewProps }: SlotViewProps): ReactElement {
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return <View style={styles.placeholder} />;
  if (showsTimeline && viewProps.picker.days.length > 0) return <Timeline {...viewProps} />;
  return <DayList {...viewProps} />;
}

const styles = StyleSheet.create({ placeholder: { flex: 1 } });
