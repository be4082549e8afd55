// PLACEHOLDER [life]
export function SearchScreen(): null {
  return null;
}
