// PLACEHOLDER [links]
export function BookingLinkEditorScreen(): null {
  return null;
}
