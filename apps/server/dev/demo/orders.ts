import type { DemoStore } from './seed-context';

export const seedOrders: (store: DemoStore) => Promise<void> = () => Promise.resolve();
