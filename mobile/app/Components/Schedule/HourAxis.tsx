import { type ClockFormat, formatWallTime, fromMinuteOfDay } from '@daylark/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HourLine } from './HourLine';
import { HOUR_HEIGHT } from './timeGridMetrics';

const HOURS = Array.from({ length: 25 }, (_, hour) => hour);

function formatHour(hour: number, clockFormat: ClockFormat): string {
  const time = formatWallTime(fromMinuteOfDay((hour % 24) * 60), clockFormat);
  return clockFormat === '12h' ? time.replace(':00', '') : time;
}

export const HourAxis = memo(function HourAxis(props: { clockFormat: ClockFormat }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <HourLine key={hour} label={formatHour(hour, props.clockFormat)} top={hour * HOUR_HEIGHT} />
      ))}
    </View>
  );
});
