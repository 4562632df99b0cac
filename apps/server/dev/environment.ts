/** `process.env` with the defaults for development and tests. */
export const devEnvironment = {
  LOG_LEVEL: 'warn',
  REGISTRATIONS_PER_HOUR: '10000',
  ...process.env,
  DATABASE_URL:
    process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/spineout_dev',
};
