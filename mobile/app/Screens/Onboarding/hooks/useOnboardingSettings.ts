import { isTimeZone } from '@daylark/core';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import type { UserSettings, UserSettingsProps } from '@Types/userSettings';
import { useState } from 'react';

/** Finishing and skipping both save the settings, so a skipped page keeps its default. */
export function useOnboardingSettings(): UserSettingsProps & { finishOnboarding: () => void } {
  const { device } = useServices();
  const { id, timeZone, workStart, workEnd, workDays, dayHours, breakHours, planTime } = useUser();
  const submitEdit = useSubmitEdit();
  const [settings, setSettings] = useState<UserSettings>(() => ({
    timeZone: isTimeZone(device.getTimeZone()) ? device.getTimeZone() : timeZone,
    clockFormat: device.getClockFormat(),
    workStart,
    workEnd,
    workDays,
    dayHours,
    breakHours,
    planTime,
  }));

  return {
    settings,
    onChange: (changedSettings) => setSettings((current) => ({ ...current, ...changedSettings })),
    finishOnboarding: () =>
      submitEdit({ type: 'updateUser', id, fields: { ...settings, onboarded: true } }),
  };
}
