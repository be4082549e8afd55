export function createTestFileShare() {
  return { shareFile: jest.fn(async () => undefined), deleteSharedFiles: jest.fn() };
}
