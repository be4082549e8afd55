import { getTimeZoneCity } from '@daylark/core';

import { useKeptTimeZone } from './useKeptTimeZone';
import { usePreference } from './usePreference';

type CitySelection = { timeZone: string; city: string };

/**
 * The city that the user picked on this device for `timeZone`, such as San Diego for
 * America/Los_Angeles, or else the city in the zone's name. The setter records a pick.
 */
export function useTimeZoneCity(timeZone: string): [string, (selection: CitySelection) => void] {
  const [selection, setSelection] = usePreference<CitySelection | null>('timeZoneCity', null);
  const { keepTimeZone } = useKeptTimeZone();
  const city = selection?.timeZone === timeZone ? selection.city : getTimeZoneCity(timeZone);

  function selectCity(nextSelection: CitySelection): void {
    setSelection(nextSelection);
    keepTimeZone(nextSelection.timeZone);
  }

  return [city, selectCity];
}
