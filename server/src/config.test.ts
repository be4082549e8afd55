import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import { createCalendarProviders } from './adapters/calendarProviders.ts';
import { parseConfig } from './config.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/daylark',
  PUBLIC_URL: 'https://daylark.test/',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@daylark.test',
};

test('one error names every missing or invalid setting, without its value', () => {
  const parseInvalidConfig = () =>
    parseConfig({ PORT: 'eighty', SMTP_URL: 'user:secret@mail', MAIL_FROM: '' });

  for (const problem of [
    'DATABASE_URL is not set',
    'PUBLIC_URL is not set',
    'MAIL_FROM is not set',
    'SMTP_URL must be a URL',
    'PORT must be an integer',
  ]) {
    expect(parseInvalidConfig).toThrow(problem);
  }
  expect(parseInvalidConfig).not.toThrow('secret');
});

test('four settings suffice, and addresses and lists are normalized', () => {
  const config = parseConfig({
    ...REQUIRED_SETTINGS,
    GOOGLE_CLIENT_IDS: 'ios, android',
  });

  expect(config).toMatchObject({
    role: 'all',
    port: 4000,
    publicUrl: 'https://daylark.test',
    appUrl: 'daylark://',
    appleClientIds: [],
    googleClientIds: ['ios', 'android'],
  });
});

test('only a provider that has a client is offered', () => {
  const config = parseConfig({
    ...REQUIRED_SETTINGS,
    OUTLOOK_CALENDAR_CLIENT_ID: 'id',
    OUTLOOK_CALENDAR_CLIENT_SECRET: 'secret',
    TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 0xfb).toString('base64'),
  });

  expect(config.tokenEncryptionKey).toEqual(Buffer.alloc(32, 0xfb));
  expect(Object.keys(createCalendarProviders(config))).toEqual(['outlook']);
  expect(createCalendarProviders(parseConfig(REQUIRED_SETTINGS))).toEqual({});
});

test('an Apple key may have escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const config = parseConfig({
    ...REQUIRED_SETTINGS,
    APPLE_TEAM_ID: 'team',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
  });

  expect(config.appleSigningKey.privateKey.equals(privateKey)).toBe(true);
});

test.each([
  [{ APPLE_CLIENT_IDS: 'app.daylark' }, 'APPLE_TEAM_ID is not set'],
  [{ APPLE_CLIENT_IDS: 'app.daylark' }, 'APPLE_KEY_ID is not set'],
  [{ APPLE_CLIENT_IDS: 'app.daylark' }, 'APPLE_PRIVATE_KEY is not set'],
  [{ APPLE_CLIENT_IDS: 'app.daylark' }, 'TOKEN_ENCRYPTION_KEY is not set'],
  [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY must be the text of a .p8 key file'],
  [{ ANDROID_CERTIFICATE_FINGERPRINTS: 'A1:B2' }, 'must list SHA-256 fingerprints'],
  [{ GOOGLE_CALENDAR_CLIENT_ID: 'id' }, 'GOOGLE_CALENDAR_CLIENT_SECRET is not set'],
  [{ GOOGLE_CALENDAR_CLIENT_ID: 'id' }, 'TOKEN_ENCRYPTION_KEY is not set'],
  [{ OUTLOOK_CALENDAR_CLIENT_SECRET: 'secret' }, 'OUTLOOK_CALENDAR_CLIENT_ID is not set'],
  [{ TOKEN_ENCRYPTION_KEY: 'short' }, 'TOKEN_ENCRYPTION_KEY must be 32 bytes'],
])('%j is refused: %s', (settings, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, ...settings })).toThrow(expectedMessage);
});
