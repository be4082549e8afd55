import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { type CalendarAccount, getSyncAgeMs } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useCalendarSync } from '@Hooks/useCalendarSync';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useNow } from '@Hooks/useNow';
import { useServices } from '@Hooks/useServices';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { selectIsOnline, selectIsSyncInterrupted } from '@Store/selectors';
import type { RootState } from '@Store/store';
import { useCallback, useRef, useState } from 'react';

import { checkCalendars, type CheckResult, listBusyTimeAccounts } from '../checkCalendars';

const TEXT = SLOT_MESSAGE_TEXT.check;
/** The server limits refreshes, so switching tabs does not start one each time. */
const MIN_FOCUS_CHECK_INTERVAL_MS = 20_000;

/** A reason why the cache may lack events. `account` is null when it concerns the server. */
export type CheckWarning = { account: CalendarAccount | null; text: string };

export type CalendarCheck = {
  isChecking: boolean;
  /** The time since the latest check began; null before the first has ended. */
  ageMs: number | null;
  warnings: CheckWarning[];
  /** Starts a check in the background, as when a form opens. */
  startCheck: () => void;
  /**
   * Runs a new check of up to 3 seconds before a time is promised. It resolves to false if the
   * screen was left, if `validate` fails on the refreshed store, or if the user declines to go on
   * after a warning that was not already shown.
   */
  verifyTimes: (options: { confirmLabel: string; validate?: () => boolean }) => Promise<boolean>;
};

/** An account that has synced since `result` has no warning. */
function listWarnings(state: RootState, result: CheckResult | null, now: number): CheckWarning[] {
  const { lastSyncAt } = state.sync;
  const warnings: CheckWarning[] = [];
  const isUnreached = result?.hasServerAnswered === false && (lastSyncAt ?? 0) <= result.startTime;
  if (isUnreached || selectIsSyncInterrupted(state)) {
    const ageMs = lastSyncAt === null ? null : now - lastSyncAt;
    warnings.push({ account: null, text: TEXT.formatCacheAge(selectIsOnline(state), ageMs) });
  }
  for (const account of listBusyTimeAccounts(state.replica.records)) {
    const isUnanswered = result?.unansweredAccounts.some(
      (other) => other.id === account.id && other.lastSyncAt === account.lastSyncAt,
    );
    if (!isUnanswered && account.status === 'active') continue;
    warnings.push({ account, text: TEXT.formatUnanswered(account, getSyncAgeMs(account, now)) });
  }
  return warnings;
}

function haveSameText(first: CheckWarning[], second: CheckWarning[]): boolean {
  return first.map(({ text }) => text).join() === second.map(({ text }) => text).join();
}

/** Checks when the screen gains focus, so that conflicts and outages show before the user sends. */
export function useCalendarCheck(): CalendarCheck {
  const client = useClient();
  const calendarSync = useCalendarSync();
  const { clock } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const [runningCount, setRunningCount] = useState(0);
  const [result, setResult] = useState<CheckResult | null>(null);
  const lastStartTimeRef = useRef(-Infinity);
  const warnings = useAppSelector((state) => listWarnings(state, result, now), haveSameText);

  const runCheck = useCallback(async () => {
    const startTime = clock.now();
    lastStartTimeRef.current = startTime;
    setRunningCount((count) => count + 1);
    const nextResult = await checkCalendars(client, calendarSync, startTime);
    if (lastStartTimeRef.current === startTime) setResult(nextResult);
    setRunningCount((count) => count - 1);
    return nextResult;
  }, [client, calendarSync, clock]);

  useFocusEffect(
    useCallback(() => {
      const elapsedMs = Math.abs(clock.now() - lastStartTimeRef.current);
      if (elapsedMs >= MIN_FOCUS_CHECK_INTERVAL_MS) void runCheck();
    }, [clock, runCheck]),
  );

  return {
    isChecking: runningCount > 0,
    ageMs: result && Math.max(0, now - result.startTime),
    warnings,
    startCheck: () => void runCheck(),
    async verifyTimes({ confirmLabel, validate = () => true }) {
      const nextResult = await runCheck();
      if (!navigation.isFocused() || !validate()) return false;
      const newWarnings = listWarnings(client.store.getState(), nextResult, clock.now()).filter(
        ({ account }) => !warnings.some((shown) => shown.account?.id === account?.id),
      );
      if (newWarnings.length === 0) return true;
      const text = [...newWarnings.map((warning) => `${warning.text}.`), TEXT.consequence].join(
        ' ',
      );
      return (await confirm({ title: TEXT.incomplete, text, confirmLabel })) && validate();
    },
  };
}
