// PLACEHOLDER [life]
export function AreaScreen(): null {
  return null;
}
