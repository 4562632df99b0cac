import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { BookLookup } from './modules/catalog/book-lookup';

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  bookLookup: BookLookup;
  logger: Logger;
  config: Config;
}
