// PLACEHOLDER [life]
export function GoalScreen(): null {
  return null;
}
