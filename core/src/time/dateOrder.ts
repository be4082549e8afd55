import type { DateOrder } from './types.ts';

export type DateFormatOptions = { timeZone: string; dateOrder?: DateOrder | null };

/** The United States, English-speaking Canada and East Asia write the month first. */
const MONTH_FIRST_ZONE =
  /^(?:US\/|Canada\/|Pacific\/(?:Honolulu|Guam)|Asia\/(?:Manila|Shanghai|Taipei|Tokyo|Seoul)|America\/(?:New_York|Chicago|Denver|Los_Angeles|Phoenix|Anchorage|Detroit|Boise|Juneau|Sitka|Nome|Adak|Metlakatla|Yakutat|Menominee|Indiana|Kentucky|Louisville|North_Dakota|Puerto_Rico|Toronto|Vancouver|Edmonton|Winnipeg|Halifax|Regina|St_Johns|Moncton|Whitehorse|Iqaluit))/;

/** The order that was chosen, or else the one that is usual in `timeZone`. */
export function getDateOrder({ timeZone, dateOrder }: DateFormatOptions): DateOrder {
  return dateOrder ?? (MONTH_FIRST_ZONE.test(timeZone) ? 'monthFirst' : 'dayFirst');
}
