import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { ListRow } from '@Components/ListRow';
import {
  addDays,
  DAY_MS,
  formatDate,
  formatTime,
  formatWallTime,
  HOUR_MS,
  MINUTE_MS,
  toEpoch,
  toLocalDate,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import type { ReactElement } from 'react';

import type { DevProps } from '../devEnvironment';
import { getDeviceSettings } from '../getDeviceSettings';
import { useObservable } from '../state/observable';
import { useDevAction } from './useDevAction';

const DEFAULT_PLAN_TIME = '07:00';

export function ClockSection({ environment }: DevProps): ReactElement {
  const { clock } = environment.services;
  const now = useNow();
  const isFrozen = useObservable(clock.frozenTime) !== null;
  const { runAction, isRunning, errorText } = useDevAction();
  const settings = getDeviceSettings(environment);
  const today = toLocalDate(now, settings.timeZone);
  const setTime = (time: number | null): void =>
    runAction(() => clock.setServerTime(time).then(environment.requestAppSync));

  const presets = [
    { label: '−1h', time: now - HOUR_MS },
    { label: '+15 min', time: now + 15 * MINUTE_MS },
    { label: '+1h', time: now + HOUR_MS },
    { label: '+1 day', time: now + DAY_MS },
    {
      label: `Tomorrow at ${formatWallTime(DEFAULT_PLAN_TIME, settings.clockFormat)}`,
      time: toEpoch(addDays(today, 1), DEFAULT_PLAN_TIME, settings.timeZone),
    },
  ];

  return (
    <>
      <Card>
        <ListRow
          icon={isFrozen ? 'pause-circle-outline' : 'clock-outline'}
          title={`${formatDate(today)}, ${formatTime(now, settings)}`}
          subtitle={isFrozen ? 'Paused in the app and server' : 'Real time'}
          right={
            isFrozen && (
              <Button
                label="Reset"
                aria-label="Reset the clock"
                variant="text"
                size="small"
                onPress={() => setTime(null)}
              />
            )
          }
        />
        <ChipRow>
          {presets.map(({ label, time }) => (
            <Chip key={label} label={label} disabled={isRunning} onPress={() => setTime(time)} />
          ))}
        </ChipRow>
      </Card>
      {errorText !== null && <Banner tone="error" text={errorText} />}
    </>
  );
}
