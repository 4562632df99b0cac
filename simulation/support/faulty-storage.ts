import type { DatabaseDriver } from '@/platform/database-driver';
import type { SettingsStorage } from '@/platform/services';
import { createFakeSettingsStorage } from '../../apps/mobile/test/fakes/fake-storage';
import { createLibsqlDriver } from '../../apps/mobile/test/fakes/libsql-driver';

export class InjectedStorageError extends Error {}

export interface StorageFault {
  /** The index of the SQL statement or settings write that fails. */
  stepIndex: number;
  /** True if the app's process stops, so that no later step runs, not even ROLLBACK. */
  isProcessStopped: boolean;
}

/** A phone's SQLite files and settings, with failures on demand. */
export class FaultyStorage {
  readonly databaseDriver: DatabaseDriver;
  readonly settingsStorage: SettingsStorage;
  private fault: StorageFault | null = null;
  private stepCount = 0;

  constructor(directory: string) {
    const driver = createLibsqlDriver(directory);
    const settings = createFakeSettingsStorage();
    this.databaseDriver = {
      ...driver,
      openDatabase: async (fileName) => {
        const connection = await driver.openDatabase(fileName);
        return {
          ...connection,
          execute: (sql, parameters) => this.runStep(() => connection.execute(sql, parameters)),
        };
      },
    };
    this.settingsStorage = {
      ...settings,
      setItem: (key, value) => this.runStep(() => settings.setItem(key, value)),
    };
  }

  /** Returns true if `operation` reached the step at which `fault` occurs. */
  async runWithFault(fault: StorageFault, operation: () => Promise<unknown>): Promise<boolean> {
    this.fault = fault;
    this.stepCount = 0;
    try {
      await operation();
      return this.stepCount > fault.stepIndex;
    } finally {
      this.fault = null;
    }
  }

  private async runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    if (!this.fault) return step();
    const { stepIndex, isProcessStopped } = this.fault;
    const currentIndex = this.stepCount++;
    if (currentIndex === stepIndex || (currentIndex > stepIndex && isProcessStopped)) {
      throw new InjectedStorageError(`storage step ${currentIndex} failed`);
    }
    return step();
  }
}
