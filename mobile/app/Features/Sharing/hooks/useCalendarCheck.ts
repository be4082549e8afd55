import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import {
  BUFFER_MIN,
  type CalendarAccount,
  containsInterval,
  DAY_MS,
  getBoundingInterval,
  getSyncAgeMs,
  type Interval,
  MINUTE_MS,
  padInterval,
} from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useCalendarSync } from '@Hooks/useCalendarSync';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useNow } from '@Hooks/useNow';
import { useServices } from '@Hooks/useServices';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { selectIsOnline, selectIsSyncInterrupted } from '@Store/selectors';
import type { RootState } from '@Store/store';
import { runAfterPaint } from '@Utils/runAfterPaint';
import { useCallback, useMemo, useRef, useState } from 'react';

import { checkCalendars, type CheckResult, listBusyTimeAccounts } from '../checkCalendars';

const TEXT = SLOT_MESSAGE_TEXT.check;
/** The server limits checks, so switching tabs does not start one each time. */
const MIN_FOCUS_CHECK_INTERVAL_MS = 20_000;
/** A finger that rests longer is no tap, and its check is repeated. */
const MAX_TAP_DURATION_MS = 1_000;

/** A reason why the cache may lack events. `account` is null when it concerns the server. */
export type CheckWarning = { account: CalendarAccount | null; text: string };

export type CalendarCheck = {
  isChecking: boolean;
  /** The time since the latest check began; null until one has covered the times. */
  ageMs: number | null;
  warnings: CheckWarning[];
  /** Starts a check in the background, as when a form opens. */
  startCheck: () => void;
  /** Starts the check of `verifyTimes` when the finger touches its button. */
  prepareCheck: () => void;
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

/** The whole UTC days that hold `times` and their buffers. */
function getCheckRange(times: readonly Interval[]): Interval {
  const { start, end } = padInterval(getBoundingInterval(times), BUFFER_MIN * MINUTE_MS);
  return { start: Math.floor(start / DAY_MS) * DAY_MS, end: Math.ceil(end / DAY_MS) * DAY_MS };
}

function coversRange(checkedRange: Interval | null, range: Interval | null): boolean {
  return !range || (checkedRange !== null && containsInterval(checkedRange, range));
}

/**
 * Checks when the screen gains focus and when `times` reach new dates, so that conflicts and outages
 * show before the user sends, and the last check has nothing left to sync.
 */
export function useCalendarCheck(times: readonly Interval[]): CalendarCheck {
  const client = useClient();
  const calendarSync = useCalendarSync();
  const { clock } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const [runningCount, setRunningCount] = useState(0);
  const [result, setResult] = useState<CheckResult | null>(null);
  const lastCheckRef = useRef<Pick<CheckResult, 'startTime' | 'range'> | null>(null);
  const preparedRef = useRef<{ touchTime: number; check: Promise<CheckResult> } | null>(null);
  const warnings = useAppSelector((state) => listWarnings(state, result, now), haveSameText);
  const { start, end } = getCheckRange(times);
  const range = useMemo(() => (start < end ? { start, end } : null), [start, end]);

  const runCheck = useCallback(async () => {
    const request = { startTime: clock.now(), range };
    lastCheckRef.current = request;
    setRunningCount((count) => count + 1);
    const nextResult = await checkCalendars(client, calendarSync, request);
    if (lastCheckRef.current === request) setResult(nextResult);
    setRunningCount((count) => count - 1);
    return nextResult;
  }, [client, calendarSync, clock, range]);

  useFocusEffect(
    useCallback(() => {
      const lastCheck = lastCheckRef.current;
      const isRecent =
        lastCheck && Math.abs(clock.now() - lastCheck.startTime) < MIN_FOCUS_CHECK_INTERVAL_MS;
      if (!isRecent || !coversRange(lastCheck.range, range)) runAfterPaint(() => void runCheck());
    }, [clock, range, runCheck]),
  );

  function takePreparedCheck(): Promise<CheckResult> | null {
    const prepared = preparedRef.current;
    preparedRef.current = null;
    return prepared && performance.now() - prepared.touchTime < MAX_TAP_DURATION_MS
      ? prepared.check
      : null;
  }

  return {
    isChecking: runningCount > 0,
    ageMs: result && coversRange(result.range, range) ? Math.max(0, now - result.startTime) : null,
    warnings,
    startCheck: () => runAfterPaint(() => void runCheck()),
    prepareCheck() {
      preparedRef.current = { touchTime: performance.now(), check: runCheck() };
    },
    async verifyTimes({ confirmLabel, validate = () => true }) {
      const nextResult = await (takePreparedCheck() ?? runCheck());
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
