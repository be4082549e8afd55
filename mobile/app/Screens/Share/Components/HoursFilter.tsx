import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { OptionRow } from '@Components/OptionRow';
import { Sheet } from '@Components/Sheet';
import { SwitchRow } from '@Components/SwitchRow';
import { WINDOW_ICONS } from '@Constants/dayWindows';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { SHARE_TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import {
  DAY_WINDOW_RANGES,
  DAY_WINDOWS,
  type DayWindow,
  formatWallTimeRange,
  getUsualHours,
  getWorkDate,
  hasOnlyDaysOff,
  type SlotHours,
} from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWindows } from '../formatPicker';
import type { SlotPicker } from '../hooks/useSlotPicker';
import { getAudience } from '../shareDraft';

type HoursFilterProps = Pick<SlotPicker, 'search' | 'slotCount' | 'actions'>;

const TEXT = SHARE_TEXT.filters;

export function HoursFilter({ search, slotCount, actions }: HoursFilterProps): ReactElement {
  const user = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const { range, windows, includesWeekends } = search.query;
  const isWeekendOnly = hasOnlyDaysOff(range, getWorkDate(search.now, user), user);
  const hoursText = formatWindows(windows);
  const label = includesWeekends ? TEXT.withWeekends(hoursText) : hoursText;
  // The Work and Friends chips already state their hours.
  const isCustom = getAudience(search.query) === null;

  function updateHours(changes: Partial<SlotHours>): void {
    actions.updateQuery({ ...changes, isLeisure: false });
  }

  function toggleWindow(toggled: DayWindow): void {
    updateHours({
      windows: DAY_WINDOWS.filter((name) => windows.includes(name) !== (name === toggled)),
    });
  }

  return (
    <>
      <Chip
        role="button"
        icon="weather-sunset"
        label={isCustom ? label : TEXT.hours}
        aria-label={`${TEXT.hours}, ${label}`}
        selected={isCustom}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={TEXT.hoursTitle}
        footer={
          <Button
            label={slotCount > 0 ? TEXT.showSlots(slotCount) : CONTROLS_TEXT.done}
            onPress={() => setIsOpen(false)}
          />
        }
      >
        <View style={styles.options}>
          <OptionRow
            role="checkbox"
            option={{
              icon: 'briefcase-outline',
              label: TEXT.workHours,
              subtitle: formatWallTimeRange(getUsualHours(user), user.clockFormat),
            }}
            selected={windows.length === 0}
            onPress={() => updateHours({ windows: [] })}
          />
          {DAY_WINDOWS.map((name) => (
            <OptionRow
              key={name}
              role="checkbox"
              option={{
                icon: WINDOW_ICONS[name],
                label: TEXT.windows[name],
                subtitle: formatWallTimeRange(DAY_WINDOW_RANGES[name], user.clockFormat),
              }}
              selected={windows.includes(name)}
              onPress={() => toggleWindow(name)}
            />
          ))}
        </View>
        <View style={styles.weekends}>
          <SwitchRow
            icon="calendar-weekend-outline"
            title={TEXT.weekends}
            subtitle={isWeekendOnly ? TEXT.weekendOnlyRange : undefined}
            value={includesWeekends || isWeekendOnly}
            disabled={isWeekendOnly}
            onChange={(value) => updateHours({ includesWeekends: value })}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.xs },
  weekends: { paddingHorizontal: SPACING.md },
});
