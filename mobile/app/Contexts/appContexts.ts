import type { CalendarSync } from '@Store/calendars/calendarSync';
import type { Client } from '@Store/client';
import type { Services } from '@Types/services';
import { type Context, createContext, useContext } from 'react';

export const ServicesContext = createContext<Services | null>(null);
export const ClientContext = createContext<Client | null>(null);
export const CalendarSyncContext = createContext<CalendarSync | null>(null);
export const NowContext = createContext<number | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('The context value is null; expected a DataProvider above.');
  return value;
}
