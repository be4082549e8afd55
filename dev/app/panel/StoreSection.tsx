// PLACEHOLDER [pro]
import type { DevProps } from '../devEnvironment';

export function StoreSection(_props: DevProps): null {
  return null;
}
