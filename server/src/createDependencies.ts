import { createAppleTokenClient } from './adapters/appleTokenClient.ts';
import { createCalendarProviders } from './adapters/calendarProviders.ts';
import { createDocumentReader } from './adapters/documents/documentReader.ts';
import { createIdentityProviders } from './adapters/identity.ts';
import { createPurchaseVerifier } from './adapters/purchaseVerifier.ts';
import { createSmtpMailer } from './adapters/smtp.ts';
import { createSpeechRecognizer } from './adapters/speech/speechRecognizer.ts';
import type { Config } from './config.ts';
import { createDatabase } from './db/database.ts';
import type { Dependencies } from './dependencies.ts';
import { FEATURES } from './features/index.ts';
import { createRequestInterpreter } from './language/requestInterpreter.ts';
import { createLogger } from './logger.ts';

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
