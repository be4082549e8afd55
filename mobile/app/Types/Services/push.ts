import type { Unsubscribe } from './subscription';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushMessage = {
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `plan?date=2027-05-11`. */
  path: string;
};

/** `deliverAt` is epoch milliseconds. */
export type ScheduledPushMessage = PushMessage & { deliverAt: number };

export type Push = {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's permission prompt if it can still be shown. */
  register: () => Promise<PushPermission>;
  /** Replaces every undelivered message. One whose `deliverAt` has passed is delivered at once. */
  schedule: (messages: readonly ScheduledPushMessage[]) => Promise<void>;
  /** Removes the delivered messages from the notification centre. */
  dismissDelivered: () => Promise<void>;
  /** Calls `listener` with the path of each tapped message, including one that launched the app. */
  receive: (listener: (path: string) => void) => Unsubscribe;
};
