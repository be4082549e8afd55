import type { Tone } from '@Constants/tones';
import { AccessibilityInfo } from 'react-native';
import { hideMessage, type MessageOptions, showMessage } from 'react-native-flash-message';

export type Notice = { text: string; tone?: Tone; actionLabel?: string; onAction?: () => void };

export type NoticeMessage = MessageOptions & { notice: Notice };

const SHORT_DURATION_MS = 2500;
/** How long a notice with an action shows. */
export const LONG_DURATION_MS = 6000;

/** A notice and a sheet that appear within this time are results of the same action. */
const SAME_ACTION_MS = 500;

let lastShownAt = 0;
let caveat = { text: '', setAt: -Infinity };

/** Appends `text` to the success notice of the current action, and makes that notice a warning. */
export function setNoticeCaveat(text: string): void {
  caveat = { text, setAt: performance.now() };
}

function applyCaveat(notice: Notice): Notice {
  const isSuccess = (notice.tone ?? 'success') === 'success';
  if (!isSuccess || performance.now() - caveat.setAt > SAME_ACTION_MS) return notice;
  return { ...notice, tone: 'warning', text: `${notice.text.replace(/\.$/, '')}. ${caveat.text}` };
}

/** Shows a flash message, replacing the current one. `tone` defaults to `success`. */
export function showNotice(requestedNotice: Notice): void {
  const notice = applyCaveat(requestedNotice);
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
