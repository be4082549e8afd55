import { type ClockFormat, formatWallTime, fromMinuteOfDay } from '@daylark/core';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { HourLine } from './HourLine';
import type { GridRange } from './timeGridLayout';
import { HOUR_HEIGHT } from './timeGridMetrics';

const HOURS = Array.from({ length: 25 }, (_, hour) => hour);

function formatHour(hour: number, clockFormat: ClockFormat): string {
  const time = formatWallTime(fromMinuteOfDay((hour % 24) * 60), clockFormat);
  return clockFormat === '12h' ? time.replace(':00', '') : time;
}

type HourAxisProps = {
  clockFormat: ClockFormat;
  /** The other hours mount after the first paint. */
  visibleRange: GridRange;
};

export function HourAxis({ clockFormat, visibleRange }: HourAxisProps): ReactElement {
  const hours = useDeferredValue(true, false)
    ? HOURS
    : HOURS.filter(
        (hour) => hour * 60 >= visibleRange.startMin && hour * 60 <= visibleRange.endMin,
      );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {hours.map((hour) => (
        <HourLine key={hour} label={formatHour(hour, clockFormat)} top={hour * HOUR_HEIGHT} />
      ))}
    </View>
  );
}
