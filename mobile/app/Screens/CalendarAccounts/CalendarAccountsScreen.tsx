// PLACEHOLDER [accounts]
export function CalendarAccountsScreen(): null {
  return null;
}
