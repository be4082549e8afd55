import type { Logger } from 'pino';

import { type AppleTokenClient, createAppleTokenClient } from './adapters/appleTokenClient.ts';
import { type CalendarProviders, createCalendarProviders } from './adapters/calendarProviders.ts';
import { createDocumentReader, type DocumentReader } from './adapters/documents/documentReader.ts';
import { createIdentityProviders, type IdentityProviders } from './adapters/identity.ts';
import { createPurchaseVerifier, type PurchaseVerifier } from './adapters/purchaseVerifier.ts';
import { createSmtpMailer, type Mailer } from './adapters/smtp.ts';
import {
  createSpeechRecognizer,
  type SpeechRecognizer,
} from './adapters/speech/speechRecognizer.ts';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './db/database.ts';
import type { Feature } from './features/feature.ts';
import { FEATURES } from './features/index.ts';
import {
  createRequestInterpreter,
  type RequestInterpreter,
} from './language/requestInterpreter.ts';
import { createLogger } from './logger.ts';

/** `now` returns epoch milliseconds. */
export type Clock = { now: () => number };

export type Dependencies = {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
  identityProviders: IdentityProviders;
  appleTokenClient: AppleTokenClient;
  calendarProviders: CalendarProviders;
  purchaseVerifier: PurchaseVerifier;
  speechRecognizer: SpeechRecognizer;
  requestInterpreter: RequestInterpreter;
  documentReader: DocumentReader;
  features: readonly Feature[];
};

/** Returns the production adapters for `config`, except those in `overrides`. */
export function createDependencies(
  config: Config,
  overrides: Partial<Omit<Dependencies, 'config' | 'database'>> = {},
): Dependencies {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  return {
    config,
    logger,
    database: createDatabase(config, logger),
    clock: { now: Date.now },
    mailer: createSmtpMailer(config),
    identityProviders: createIdentityProviders(config),
    appleTokenClient: createAppleTokenClient(config),
    calendarProviders: createCalendarProviders(config),
    purchaseVerifier: createPurchaseVerifier(),
    speechRecognizer: createSpeechRecognizer(),
    requestInterpreter: createRequestInterpreter(),
    documentReader: createDocumentReader(),
    features: FEATURES,
    ...overrides,
  };
}
