import { createPrivateKey, type KeyObject } from 'node:crypto';

import { number, object, string, type StringSchema, ValidationError } from 'yup';

const ROLES = ['all', 'api', 'worker'] as const;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export type OAuthClient = { clientId: string; clientSecret: string };

type AppleSigningKey = { teamId: string; keyId: string; privateKey: KeyObject };

/** `.env.example` describes the setting behind each field. */
export type Config = {
  role: (typeof ROLES)[number];
  host: string;
  port: number;
  databaseUrl: string;
  databasePoolSize: number;
  workerConcurrency: number;
  /** Has no trailing slash. */
  publicUrl: string;
  /** Ends in a slash, so that an app path can be appended. */
  appUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** The address in `mailFrom`, without its display name. */
  senderAddress: string;
  operator: { name: string; email: string; termsUrl: string | null };
  corsOrigins: string[];
  trustedProxyCount: number;
  rateLimitMultiplier: number;
  accountQuota: { recordCount: number; byteCount: number };
  /** Has no trailing slash. */
  appleUrl: string;
  appleClientIds: string[];
  /** Null only when `appleClientIds` is empty. */
  appleSigningKey: AppleSigningKey | null;
  androidPackageName: string;
  androidFingerprints: string[];
  googleClientIds: string[];
  googleCalendarClient: OAuthClient | null;
  outlookCalendarClient: OAuthClient | null;
  /** 32 bytes. Null only when no Apple or calendar client is set. */
  tokenEncryptionKey: Buffer | null;
  logLevel: (typeof LOG_LEVELS)[number];
};

export type Environment = Record<string, string | undefined>;

/** A start-up failure whose message tells the operator what to change. */
export class ConfigError extends Error {}

function createUrlSchema(...protocols: string[]): StringSchema<string> {
  return string()
    .required('${path} is not set')
    .test(
      'url',
      `\${path} must be a URL that starts with ${protocols.map((name) => `${name}//`).join(' or ')}`,
      (value) => !value || (URL.canParse(value) && protocols.includes(new URL(value).protocol)),
    );
}

/** A setting that is required once any of `settingNames` is set. */
function createDependentSchema(...settingNames: string[]): StringSchema {
  return string().test(
    'dependent',
    `\${path} is not set; ${settingNames.join(' or ')} requires it`,
    (value, { parent }) =>
      Boolean(value) || settingNames.every((name) => !(parent as Environment)[name]),
  );
}

/** Returns null unless `pem` is a P-256 key. Its line breaks may be written as `\n`. */
function parsePrivateKey(pem = ''): KeyObject | null {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

const integerSchema = number().typeError('${path} must be an integer').integer();

const environmentSchema = object({
  ROLE: string().oneOf(ROLES).default('all'),
  HOST: string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(4000),
  DATABASE_URL: createUrlSchema('postgres:', 'postgresql:'),
  DATABASE_POOL_SIZE: integerSchema.min(3).default(10),
  WORKER_CONCURRENCY: integerSchema.min(1).default(5),
  PUBLIC_URL: createUrlSchema('https:', 'http:'),
  APP_URL: string()
    .matches(/^[a-z][a-z\d+.-]*:\/\//, '${path} must start with a scheme, as daylark:// does')
    .default('daylark://'),
  SMTP_URL: createUrlSchema('smtps:', 'smtp:'),
  MAIL_FROM: string().required('${path} is not set'),
  OPERATOR_NAME: string(),
  OPERATOR_EMAIL: string().email('${path} must be an e-mail address'),
  TERMS_URL: createUrlSchema('https:', 'http:').optional(),
  CORS_ORIGINS: string().default(''),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  RATE_LIMIT_MULTIPLIER: integerSchema.min(1).default(1),
  ACCOUNT_MAX_RECORDS: integerSchema.min(1).default(200_000),
  ACCOUNT_MAX_MEGABYTES: integerSchema.min(1).default(100),
  APPLE_URL: createUrlSchema('https:', 'http:').default('https://appleid.apple.com'),
  APPLE_CLIENT_IDS: string().default(''),
  APPLE_TEAM_ID: createDependentSchema('APPLE_CLIENT_IDS'),
  APPLE_KEY_ID: createDependentSchema('APPLE_CLIENT_IDS'),
  APPLE_PRIVATE_KEY: createDependentSchema('APPLE_CLIENT_IDS').test(
    'pem',
    '${path} must be the text of a .p8 key file',
    (value) => !value || parsePrivateKey(value) !== null,
  ),
  ANDROID_PACKAGE_NAME: string().default('app.daylark'),
  ANDROID_CERTIFICATE_FINGERPRINTS: string()
    .default('')
    .test('sha256', '${path} must list SHA-256 fingerprints, like 14:6D:…:E5', (value) =>
      splitList(value).every((item) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(item)),
    ),
  GOOGLE_CLIENT_IDS: string().default(''),
  GOOGLE_CALENDAR_CLIENT_ID: createDependentSchema('GOOGLE_CALENDAR_CLIENT_SECRET'),
  GOOGLE_CALENDAR_CLIENT_SECRET: createDependentSchema('GOOGLE_CALENDAR_CLIENT_ID'),
  OUTLOOK_CALENDAR_CLIENT_ID: createDependentSchema('OUTLOOK_CALENDAR_CLIENT_SECRET'),
  OUTLOOK_CALENDAR_CLIENT_SECRET: createDependentSchema('OUTLOOK_CALENDAR_CLIENT_ID'),
  TOKEN_ENCRYPTION_KEY: createDependentSchema(
    'APPLE_CLIENT_IDS',
    'GOOGLE_CALENDAR_CLIENT_ID',
    'OUTLOOK_CALENDAR_CLIENT_ID',
  ).matches(/^[\w+/-]{43}=?$/, '${path} must be 32 bytes in base64: openssl rand -base64 32'),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
});

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

function toOAuthClient(clientId?: string, clientSecret?: string): OAuthClient | null {
  return clientId && clientSecret ? { clientId, clientSecret } : null;
}

function toAppleSigningKey(teamId?: string, keyId?: string, pem?: string): AppleSigningKey | null {
  const privateKey = parsePrivateKey(pem);
  return teamId && keyId && privateKey ? { teamId, keyId, privateKey } : null;
}

function trimTrailingSlashes(url: string): string {
  return url.replace(/\/+$/, '');
}

/** Throws one ConfigError that names every missing or invalid setting. Empty means unset. */
export function parseConfig(environment: Environment): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  try {
    const settings = environmentSchema.validateSync(Object.fromEntries(definedEntries), {
      abortEarly: false,
    });
    const senderAddress = /<([^<>]+)>\s*$/.exec(settings.MAIL_FROM)?.[1] ?? settings.MAIL_FROM;
    return {
      role: settings.ROLE,
      host: settings.HOST,
      port: settings.PORT,
      databaseUrl: settings.DATABASE_URL,
      databasePoolSize: settings.DATABASE_POOL_SIZE,
      workerConcurrency: settings.WORKER_CONCURRENCY,
      publicUrl: trimTrailingSlashes(settings.PUBLIC_URL),
      appUrl: settings.APP_URL.replace(/\/?$/, '/'),
      smtpUrl: settings.SMTP_URL,
      mailFrom: settings.MAIL_FROM,
      senderAddress,
      operator: {
        name: settings.OPERATOR_NAME ?? `the operator of ${new URL(settings.PUBLIC_URL).host}`,
        email: settings.OPERATOR_EMAIL ?? senderAddress,
        termsUrl: settings.TERMS_URL ?? null,
      },
      corsOrigins: splitList(settings.CORS_ORIGINS),
      trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
      rateLimitMultiplier: settings.RATE_LIMIT_MULTIPLIER,
      accountQuota: {
        recordCount: settings.ACCOUNT_MAX_RECORDS,
        byteCount: settings.ACCOUNT_MAX_MEGABYTES * 1_000_000,
      },
      appleUrl: trimTrailingSlashes(settings.APPLE_URL),
      appleClientIds: splitList(settings.APPLE_CLIENT_IDS),
      appleSigningKey: toAppleSigningKey(
        settings.APPLE_TEAM_ID,
        settings.APPLE_KEY_ID,
        settings.APPLE_PRIVATE_KEY,
      ),
      androidPackageName: settings.ANDROID_PACKAGE_NAME,
      androidFingerprints: splitList(settings.ANDROID_CERTIFICATE_FINGERPRINTS),
      googleClientIds: splitList(settings.GOOGLE_CLIENT_IDS),
      googleCalendarClient: toOAuthClient(
        settings.GOOGLE_CALENDAR_CLIENT_ID,
        settings.GOOGLE_CALENDAR_CLIENT_SECRET,
      ),
      outlookCalendarClient: toOAuthClient(
        settings.OUTLOOK_CALENDAR_CLIENT_ID,
        settings.OUTLOOK_CALENDAR_CLIENT_SECRET,
      ),
      tokenEncryptionKey: settings.TOKEN_ENCRYPTION_KEY
        ? Buffer.from(settings.TOKEN_ENCRYPTION_KEY, 'base64')
        : null,
      logLevel: settings.LOG_LEVEL,
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ConfigError(['Invalid settings (see .env.example):', ...error.errors].join('\n  '));
  }
}
