export { DEFAULT_NOW, type OpenAppOptions, openPath, reloadApp } from './app.ts';
export { DEFAULT_TIME_ZONE } from './browserOptions.ts';
export { test } from './fixtures.ts';
export * from './network.ts';
export * from './pickers.ts';
export * from './shareSheet.ts';
export type { TestAccount } from './testAccount.ts';
export type { TestApi } from './testApi.ts';
export { expect } from '@playwright/test';
