// PLACEHOLDER [glance]
export function GlanceAgent(): null {
  return null;
}
