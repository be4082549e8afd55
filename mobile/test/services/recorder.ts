// PLACEHOLDER [voice]
export function createTestRecorder() {
  return {};
}
