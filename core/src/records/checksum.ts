const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The length and the FNV-1a hash of the JSON form of `value`. */
export function computeChecksum(value: unknown): string {
  const json = JSON.stringify(value);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < json.length; index++) {
    hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
  }
  return `${json.length}:${hash >>> 0}`;
}
