import type { Tone } from '@Constants/tones';
import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

export type Notice = { text: string; tone?: Tone; actionLabel?: string; onAction?: () => void };

export type NoticeMessage = MessageOptions & { notice: Notice };

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Shows a flash message, replacing the current one. `tone` defaults to `success`. */
export function showNotice(notice: Notice): void {
  const { text, tone = 'success', onAction } = notice;
  const duration = tone === 'success' && !onAction ? SHORT_DURATION_MS : LONG_DURATION_MS;
  const message: NoticeMessage = { message: text, duration, notice };
  showMessage(message);
  // Banner announces an error itself.
  if (tone !== 'error') AccessibilityInfo.announceForAccessibility(text);
}
