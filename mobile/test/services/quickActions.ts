// PLACEHOLDER [glance]
export function createTestQuickActions() {
  return {};
}
