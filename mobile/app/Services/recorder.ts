// PLACEHOLDER [voice]
import type { Recorder } from '@Types/services';

export function createRecorder(): Recorder {
  return {};
}
