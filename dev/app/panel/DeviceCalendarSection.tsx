import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { IconButton } from '@Components/IconButton';
import { ListRow } from '@Components/ListRow';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SwitchRow } from '@Components/SwitchRow';
import { SPACING } from '@Constants/Theme';
import {
  formatDate,
  formatTime,
  HOUR_MS,
  isLocalDate,
  toInstant,
  toLocalDate,
} from '@daylark/core';
import { type ReactElement, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DevEnvironment, DevProps } from '../devEnvironment';
import type { FakeDeviceEvent } from '../fakes/fakeCalendarData';
import { createFakeDeviceCalendars } from '../fakes/fakeDeviceCalendars';
import { getDeviceSettings } from '../getDeviceSettings';
import { useObservable } from '../state/observable';

const PLATFORM_OPTIONS = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android phone' },
] as const;

/** On a phone these changes happen in other apps, after which Daylark returns to the foreground. */
function simulateForeground(): void {
  const appDocument =
    document.querySelector<HTMLIFrameElement>('iframe[title=Daylark]')?.contentDocument;
  (appDocument ?? document).dispatchEvent(new Event('visibilitychange'));
}

function formatEventTime(
  { start, isWeekly }: FakeDeviceEvent,
  environment: DevEnvironment,
): string {
  if (isWeekly) return 'Weekly';
  if (isLocalDate(start)) return formatDate(start);
  const settings = getDeviceSettings(environment);
  const epoch = Date.parse(start);
  return `${formatDate(toLocalDate(epoch, settings.timeZone))}, ${formatTime(epoch, settings)}`;
}

function BrowserControls({ environment }: DevProps): ReactElement {
  const { storage, device, clock } = environment.services;
  const fake = useMemo(
    () => createFakeDeviceCalendars(storage, device.getTimeZone),
    [storage, device],
  );
  const platform = useObservable(fake.platform);
  const permission = useObservable(fake.permission);
  const events = useObservable(fake.storedEvents) ?? fake.loadEvents();

  function applyChange(change: () => void): void {
    change();
    simulateForeground();
  }

  function addEvent(): void {
    const start = (Math.floor(clock.now() / HOUR_MS) + 1) * HOUR_MS;
    fake.addEvent({
      title: 'Added on the phone',
      start: toInstant(start),
      end: toInstant(start + HOUR_MS),
    });
  }

  function deleteEvent(id: string): void {
    fake.saveEvents(fake.loadEvents().filter((event) => event.id !== id));
  }

  return (
    <>
      <SegmentedControl
        label="Calendar behaviour"
        options={PLATFORM_OPTIONS}
        value={platform}
        onChange={(value) => applyChange(() => fake.platform.setValue(value))}
      />
      <SwitchRow
        icon="calendar-lock-outline"
        title="Deny calendar access"
        value={permission === 'denied'}
        onChange={(isDenied) =>
          applyChange(() => fake.permission.setValue(isDenied ? 'denied' : 'granted'))
        }
      />
      {events.map((event) => (
        <ListRow
          key={`${event.id}@${event.originalStart}`}
          title={event.title}
          subtitle={formatEventTime(event, environment)}
          right={
            <IconButton
              icon="trash-can-outline"
              variant="plain"
              label={`Delete ${event.title} on the phone`}
              onPress={() => applyChange(() => deleteEvent(event.id))}
            />
          }
        />
      ))}
      <Button
        size="small"
        variant="secondary"
        label="Add an event on the phone"
        onPress={() => applyChange(addEvent)}
      />
    </>
  );
}

export function DeviceCalendarSection({ environment }: DevProps): ReactElement {
  return (
    <Card style={styles.card}>
      {Platform.OS === 'web' ? (
        <BrowserControls environment={environment} />
      ) : (
        <AppText variant="caption">A phone uses its own calendars.</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
