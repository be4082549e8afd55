// PLACEHOLDER [links]
export function BookingLinksScreen(): null {
  return null;
}
