import { expect, test } from 'vitest';

import { parseConfig } from './config.ts';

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
    DATABASE_URL: 'postgres://127.0.0.1/daylark',
    PUBLIC_URL: 'https://daylark.test/',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@daylark.test',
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
