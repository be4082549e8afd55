import { ConfigError } from './config.ts';

/** Shorter than the 30 seconds after which common process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

export type Service = { stop: () => Promise<void> };

/** Runs a service until SIGINT or SIGTERM. A ConfigError is printed without a stack trace. */
export async function runService(startService: () => Promise<Service>): Promise<void> {
  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  }).then(() => {
    setTimeout(() => {
      console.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms.`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
  });
  try {
    const service = await startService();
    await shutdownSignal;
    await service.stop();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
