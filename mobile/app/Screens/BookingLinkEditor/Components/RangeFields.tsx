import { FieldRow } from '@Components/Editor/FieldRow';
import { TimeField } from '@Components/Fields/TimeField';
import { IconButton } from '@Components/IconButton';
import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import { formatWallTimeRange, type TimeRange } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

type RangeFieldsProps = {
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  onRemove?: () => void;
};

const TEXT = LINK_EDITOR_TEXT.hours;

export function RangeFields({ range, onChange, onRemove }: RangeFieldsProps): ReactElement {
  const styles = useStyles();
  const { clockFormat } = useUser();
  const label = formatWallTimeRange(range, clockFormat);

  return (
    <View role="group" aria-label={label} style={styles.rangeRow}>
      <View style={styles.rangeFields}>
        <FieldRow minFieldWidth={120}>
          <TimeField
            label={TEXT.start}
            value={range.start}
            clockFormat={clockFormat}
            onChange={(start) => onChange({ ...range, start: start ?? range.start })}
          />
          <TimeField
            label={TEXT.end}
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
