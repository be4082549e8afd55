// PLACEHOLDER [accounts]
export type DeviceCalendars = object;
