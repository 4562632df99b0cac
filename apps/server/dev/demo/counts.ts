import type { DemoStore } from './seed-context';

export const seedCounts: (store: DemoStore) => Promise<void> = () => Promise.resolve();
