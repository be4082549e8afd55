import { FieldRow } from '@Components/Editor/FieldRow';
import { TimeField } from '@Components/Fields/TimeField';
import { IconButton } from '@Components/IconButton';
import { HOURS_TEXT as TEXT } from '@Constants/Text/week';
import { type ClockFormat, formatWallTimeRange, type TimeRange } from '@daylark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './styles';

type RangeFieldsProps = {
  range: TimeRange;
  clockFormat: ClockFormat;
  startLabel?: string;
  endLabel?: string;
  onChange: (range: TimeRange) => void;
  onRemove?: () => void;
};

export function RangeFields({
  range,
  clockFormat,
  startLabel = TEXT.start,
  endLabel = TEXT.end,
  onChange,
  onRemove,
}: RangeFieldsProps): ReactElement {
  const styles = useStyles();
  const label = formatWallTimeRange(range, clockFormat);

  return (
    <View role="group" aria-label={label} style={styles.rangeRow}>
      <View style={styles.rangeFields}>
        <FieldRow minFieldWidth={120}>
          <TimeField
            label={startLabel}
            value={range.start}
            clockFormat={clockFormat}
            onChange={(start) => onChange({ ...range, start: start ?? range.start })}
          />
          <TimeField
            label={endLabel}
            value={range.end}
            hint={range.end <= range.start ? TEXT.overnight : undefined}
            clockFormat={clockFormat}
            onChange={(end) => onChange({ ...range, end: end ?? range.end })}
          />
        </FieldRow>
      </View>
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon="trash-can-outline"
            color="textMuted"
            variant="plain"
            label={TEXT.formatRemoveLabel(label)}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}
