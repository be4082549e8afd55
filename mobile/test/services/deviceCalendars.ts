/** A phone that refuses calendar permission. */
export function createTestDeviceCalendars() {
  return {
    getPlatform: () => 'ios',
    hasPermission: () => Promise.resolve(false),
    requestPermission: () => Promise.resolve(false),
  };
}
