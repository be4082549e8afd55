// PLACEHOLDER [life]
export function BoardScreen(): null {
  return null;
}
