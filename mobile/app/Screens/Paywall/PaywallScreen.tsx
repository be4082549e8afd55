// PLACEHOLDER [pro]
export function PaywallScreen(): null {
  return null;
}
