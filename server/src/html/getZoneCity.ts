/** Browsers still report these zones under their cities' former names. */
const RENAMED_CITIES: Record<string, string> = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
};

/** `New York` for `America/New_York`. Page scripts import this, so it has no dependencies. */
export function getZoneCity(timeZone: string): string {
  // The sign in a name such as `Etc/GMT+5` is the opposite of the zone's offset.
  if (/^Etc\/GMT[+-]/.test(timeZone)) return 'Local time';
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return RENAMED_CITIES[city] ?? city;
}
