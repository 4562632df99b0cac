import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config';
import type { Database } from '../database/connection';
import { rateLimits } from '../database/schema';
import { hashSecret } from '../secrets';
import { ApiError } from './api-error';

const FAILURES_PER_ACCOUNT = 5;
const FAILURES_PER_ADDRESS = 20;
const FAILURE_WINDOW_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

/** Counts attempts in PostgreSQL, so that the limits hold across server instances. */
export class RateLimiter {
  private readonly accountFailures: RateLimiterPostgres;
  private readonly addressFailures: RateLimiterPostgres;
  private readonly registrations: RateLimiterPostgres;

  constructor(database: Database, config: Config) {
    const createCounter = (
      keyPrefix: string,
      points: number,
      duration: number,
    ): RateLimiterPostgres =>
      new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix,
        points,
        duration,
      });
    this.accountFailures = createCounter('account', FAILURES_PER_ACCOUNT, FAILURE_WINDOW_SECONDS);
    this.addressFailures = createCounter('address', FAILURES_PER_ADDRESS, FAILURE_WINDOW_SECONDS);
    this.registrations = createCounter('registration', config.registrationsPerHour, HOUR_SECONDS);
  }

  async countRegistration(clientAddress: string): Promise<void> {
    await consumePoint(this.registrations, clientAddress);
  }

  /** Runs `attempt`, and counts it against `clientAddress` if it throws. */
  limitAddressFailures<Result>(
    clientAddress: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    return limitFailures(this.addressFailures, clientAddress, attempt);
  }

  /** Like `limitAddressFailures`, with a lower limit for each `email` at that address. */
  limitAccountFailures<Result>(
    clientAddress: string,
    email: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    return limitFailures(this.accountFailures, hashSecret(`${clientAddress} ${email}`), () =>
      this.limitAddressFailures(clientAddress, attempt),
    );
  }
}

/** Consumes first and refunds on success, so that concurrent attempts cannot exceed the limit. */
async function limitFailures<Result>(
  counter: RateLimiterPostgres,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumePoint(counter, key);
  const result = await attempt();
  await counter.reward(key);
  return result;
}

async function consumePoint(counter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await counter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    // A refused attempt never ran, so it is not a failure.
    await counter.reward(key);
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('rate_limited', `too many attempts, retry after ${retryAfterSeconds} s`, {
      'Retry-After': String(retryAfterSeconds),
    });
  }
}
