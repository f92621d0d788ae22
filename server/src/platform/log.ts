import { DrizzleQueryError } from 'drizzle-orm';
import winston from 'winston';

import type { Settings } from './settings';

export type Log = winston.Logger;

export function createLog(settings: Settings): Log {
  return winston.createLogger({
    level: settings.logLevel,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** An error as it may be logged. Drizzle's own message lists the query's values, which may not. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `${describeError(error.cause)}\n${error.query}`;
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
