// PLACEHOLDER [importer]
export function ImportScreen(): null {
  return null;
}
