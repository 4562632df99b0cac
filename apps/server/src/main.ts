import { systemClock } from './clock';
import { parseConfig } from './config';
import { connectDatabase } from './database/connection';
import { createLogger } from './logger';
import { scheduleMaintenance } from './maintenance';
import { createCatalogBookLookup } from './modules/catalog/book-lookup';
import { runMain } from './run-main';
import { startServer } from './server';

await runMain(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config, logger);
  const bookLookup = createCatalogBookLookup(database);
  const dependencies = { database, clock: systemClock, bookLookup, logger, config };

  await startServer(dependencies);
  scheduleMaintenance(dependencies);
});
