import { RADIUS } from '@Constants/Theme';
import type { GoalProgress } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatProgressLabel } from './formatLife';
import { useProgressColors } from './hooks/useProgressColors';

type GoalProgressBarProps = { progress: GoalProgress; color: string; height?: number };

export function GoalProgressBar({
  progress,
  color,
  height = 6,
}: GoalProgressBarProps): ReactElement {
  const fills = useProgressColors(color);
  return (
    <View
      accessible
      role="img"
      aria-label={formatProgressLabel(progress)}
      style={[styles.track, { height, backgroundColor: fills.remainingMin }]}
    >
      <View style={{ flexGrow: progress.doneMin, backgroundColor: fills.doneMin }} />
      <View style={{ flexGrow: progress.scheduledMin, backgroundColor: fills.scheduledMin }} />
      <View style={{ flexGrow: progress.remainingMin }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
