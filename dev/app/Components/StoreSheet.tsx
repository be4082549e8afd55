// PLACEHOLDER [pro]
import type { DevProps } from '../devEnvironment';

export function StoreSheet(_props: DevProps): null {
  return null;
}
