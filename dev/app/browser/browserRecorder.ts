// PLACEHOLDER [voice]
import type { Recorder } from '@Types/services';

export function createBrowserRecorder(): Recorder {
  return {};
}
