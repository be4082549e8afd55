// PLACEHOLDER [accounts]
export function CalendarBanners(): null {
  return null;
}
