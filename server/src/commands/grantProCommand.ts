import { parseConfig } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { runGrantCommand } from '../features/pro/runGrantCommand.ts';
import { createLogger } from '../logger.ts';

async function runCommand(args: string[]): Promise<string> {
  const config = parseConfig(process.env);
  const database = createDatabase(config, createLogger(config.logLevel));
  try {
    // No change listener reads the tier, so the command loads no feature.
    return await runGrantCommand({ database, clock: { now: Date.now }, features: [] }, args);
  } finally {
    await database.$client.end();
  }
}

try {
  process.stdout.write(`${await runCommand(process.argv.slice(2))}\n`);
} catch (error) {
  // A failed query's message holds only the statement; its cause holds the reason.
  console.error(error instanceof Error ? (error.cause ?? error.message) : error);
  process.exitCode = 1;
}
