/** Deep equality of JSON values, in any key order. A missing key equals an undefined one. */
export function isSameValue(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!left || !right || typeof left !== 'object' || typeof right !== 'object') return false;
  const leftFields = left as Record<string, unknown>;
  const rightFields = right as Record<string, unknown>;
  for (const name in rightFields) {
    const value = rightFields[name];
    if (value !== leftFields[name] && !isSameValue(leftFields[name], value)) return false;
  }
  for (const name in leftFields) {
    if (leftFields[name] !== undefined && !(name in rightFields)) return false;
  }
  return true;
}
