import type { Tone } from '@Constants/tones';
import { AccessibilityInfo } from 'react-native';
import { hideMessage, type MessageOptions, showMessage } from 'react-native-flash-message';

export type Notice = { text: string; tone?: Tone; actionLabel?: string; onAction?: () => void };

export type NoticeMessage = MessageOptions & { notice: Notice };

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** A notice and a sheet that appear within this time are results of the same action. */
const SAME_ACTION_MS = 500;

let lastShownAt = 0;

/** Shows a flash message, replacing the current one. `tone` defaults to `success`. */
export function showNotice(notice: Notice): void {
  const { text, tone = 'success', onAction } = notice;
  const duration = tone === 'success' && !onAction ? SHORT_DURATION_MS : LONG_DURATION_MS;
  const message: NoticeMessage = { message: text, duration, notice };
  showMessage(message);
  lastShownAt = performance.now();
  // Banner announces an error itself.
  if (tone !== 'error') AccessibilityInfo.announceForAccessibility(text);
}

/** Call when a sheet opens: the notice of an earlier action would cover its content. */
export function hideEarlierNotice(): void {
  if (performance.now() - lastShownAt > SAME_ACTION_MS) hideMessage();
}
