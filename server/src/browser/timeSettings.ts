import type { ClockFormat, TimeFormatOptions } from '@daylark/core';

import { getZoneCity } from '../html/getZoneCity.ts';
import { createElement, getElement } from './dom.ts';
import { createTimeConverter, groupItems } from './guestTime.ts';

function getDeviceFormat(): TimeFormatOptions {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  // A browser that cannot identify the system's zone reports a name that it then rejects.
  const isKnown = Boolean(timeZone) && timeZone !== 'Etc/Unknown';
  return { timeZone: isKnown ? timeZone : 'UTC', clockFormat: hour12 ? '12h' : '24h' };
}

/** The city comes first, so that typing its name selects the option. */
function createZoneOption(timeZone: string, now: number): HTMLOptionElement {
  const { offset } = createTimeConverter({ timeZone, clockFormat: '24h' })(now);
  return new Option(`${getZoneCity(timeZone)} (${offset})`, timeZone);
}

function createZoneGroups(deviceZone: string, now: number): HTMLOptGroupElement[] {
  const zones = [...new Set([...Intl.supportedValuesOf('timeZone'), deviceZone, 'UTC'])];
  const zonesByRegion = groupItems(zones, (zone) => /^(\w+)\//.exec(zone)?.[1] ?? 'Other');
  return [...zonesByRegion].map(([label, regionZones]) => {
    const options = regionZones.map((zone) => createZoneOption(zone, now));
    options.sort((first, second) => first.text.localeCompare(second.text));
    return createElement('optgroup', { label }, ...options);
  });
}

/** Starts from the device's zone and clock format. Returns a getter for the guest's choice. */
export function mountTimeSettings(now: number, onChange: () => void): () => TimeFormatOptions {
  const format = getDeviceFormat();
  const zoneSelect = getElement<HTMLSelectElement>('zone');
  zoneSelect.append(createZoneOption(format.timeZone, now));
  zoneSelect.addEventListener('change', () => {
    format.timeZone = zoneSelect.value;
    onChange();
  });
  // Building 400 formatters is slow, so it runs while the slots request is in flight.
  setTimeout(() => {
    zoneSelect.replaceChildren(...createZoneGroups(format.timeZone, now));
    zoneSelect.value = format.timeZone;
  });

  for (const input of getElement('clock').querySelectorAll('input')) {
    input.checked = input.value === format.clockFormat;
    input.addEventListener('change', () => {
      format.clockFormat = input.value as ClockFormat;
      onChange();
    });
  }
  return () => format;
}
