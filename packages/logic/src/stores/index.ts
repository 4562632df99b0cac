import { updateStore } from './update-store';

export * from './subscription';

export const storeHandlers = [updateStore];
