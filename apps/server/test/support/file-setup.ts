import { afterAll } from 'vitest';
import { dropTestDatabase } from './test-database';

afterAll(dropTestDatabase);
