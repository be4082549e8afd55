// PLACEHOLDER [accounts]
import type { DevProps } from '../devEnvironment';

export function DeviceCalendarSection(_props: DevProps): null {
  return null;
}
