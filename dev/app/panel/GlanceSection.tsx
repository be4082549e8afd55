// PLACEHOLDER [glance]
import type { DevProps } from '../devEnvironment';

export function GlanceSection(_props: DevProps): null {
  return null;
}
