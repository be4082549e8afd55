// PLACEHOLDER [accounts]
export function createTestDeviceCalendars() {
  return {};
}
