// PLACEHOLDER [providers]
import type { DevProps } from '../devEnvironment';

export function ProviderSection(_props: DevProps): null {
  return null;
}
