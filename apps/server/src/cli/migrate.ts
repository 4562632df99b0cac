import { parseConfig } from '../config';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { runMain } from '../run-main';

await runMain(async () => {
  const config = parseConfig(process.env);
  const database = await connectDatabase(config, createLogger(config.logLevel));
  await migrateDatabase(database);
  await database.$client.end();
  console.log('The database schema is up to date.');
});
