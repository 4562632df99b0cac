import { systemClock } from '../src/clock';
import { parseConfig } from '../src/config';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { createCatalogBookLookup } from '../src/modules/catalog/book-lookup';
import { runMain } from '../src/run-main';
import { startServer } from '../src/server';
import { createDatabaseIfMissing } from './databases';
import { seedDemoData } from './demo';
import { formatDemoInstructions } from './demo/instructions';
import { devEnvironment } from './environment';
import { createFakeBookLookup } from './fake-book-lookup';

await runMain(async () => {
  const config = parseConfig(devEnvironment);
  const logger = createLogger(config.logLevel);

  await createDatabaseIfMissing(config.databaseUrl);
  const database = await connectDatabase(config, logger);
  await migrateDatabase(database);
  await seedDemoData({ database, config, now: systemClock.getTimestamp() });

  const bookLookup = createFakeBookLookup(createCatalogBookLookup(database));
  await startServer({ database, clock: systemClock, bookLookup, logger, config });
  console.log(`Spineout server: http://${config.host}:${config.port}`);
  console.log(formatDemoInstructions());
});
