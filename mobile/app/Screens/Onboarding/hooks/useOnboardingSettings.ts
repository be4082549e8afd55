import {
  DEFAULT_TASK_ESTIMATE_MIN,
  type Edit,
  getNextWorkDate,
  getWorkDate,
  getWorkDay,
  getWorkPeriodOnDate,
  isTimeZone,
  type LocalDate,
} from '@daylark/core';
import { pickWorkWeek } from '@Features/Hours/workWeekForm';
import { useApiClient } from '@Hooks/useApiClient';
import { useNow } from '@Hooks/useNow';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useSync } from '@Hooks/useSync';
import { useUser } from '@Hooks/useUser';
import type { UserSettings, UserSettingsProps } from '@Types/userSettings';
import { createId } from '@Utils/createId';
import { useState } from 'react';

type FirstTask = { title: string; estimateMin: number };

export type OnboardingForm = UserSettingsProps & {
  name: string;
  onChangeName: (name: string) => void;
  tasks: FirstTask[];
  onChangeTasks: (tasks: FirstTask[]) => void;
};

const EMPTY_TASK: FirstTask = { title: '', estimateMin: DEFAULT_TASK_ESTIMATE_MIN };

/** The date whose plan Home shows: today, or the next work day once today's hours have ended. */
function getFirstPlanDate(settings: UserSettings, now: number): LocalDate {
  const today = getWorkDate(now, settings);
  const isAfterHours = now >= getWorkPeriodOnDate(getWorkDay(today, settings)).end;
  return isAfterHours && settings.workDays.length > 0 ? getNextWorkDate(today, settings) : today;
}

/** Finishing and skipping both save the settings, so a skipped page keeps its default. */
export function useOnboardingSettings(): OnboardingForm & { finishOnboarding: () => void } {
  const { device } = useServices();
  const user = useUser();
  const { id, timeZone, planTime } = user;
  const submitEdit = useSubmitEdit();
  const [settings, setSettings] = useState<UserSettings>(() => ({
    timeZone: isTimeZone(device.getTimeZone()) ? device.getTimeZone() : timeZone,
    clockFormat: device.getClockFormat(),
    dateOrder: device.getDateOrder(),
    ...pickWorkWeek(user),
    planTime,
  }));
  const [name, setName] = useState(user.name ?? '');
  const [tasks, setTasks] = useState([EMPTY_TASK, EMPTY_TASK]);
  const api = useApiClient();
  const { syncRecords } = useSync();
  const firstPlanDate = getFirstPlanDate(settings, useNow());

  async function requestDraft(): Promise<void> {
    // The server drafts from its own records, so the queued edits must reach it first.
    await syncRecords();
    await api.post('/v1/plans', { date: firstPlanDate });
    await syncRecords();
  }

  function finishOnboarding(): void {
    const taskEdits = tasks
      .filter(({ title }) => title.trim() !== '')
      .map((fields): Edit => ({ type: 'createTask', id: createId(), fields }));
    const fields = { ...settings, name, onboarded: true };
    const isSaved = submitEdit([...taskEdits, { type: 'updateUser', id, fields }]);
    // If the request fails, Home offers to plan the day.
    if (isSaved && taskEdits.length > 0) requestDraft().catch(() => undefined);
  }

  return {
    name,
    onChangeName: setName,
    tasks,
    onChangeTasks: setTasks,
    settings,
    onChange: (changedSettings) => setSettings((current) => ({ ...current, ...changedSettings })),
    finishOnboarding,
  };
}
