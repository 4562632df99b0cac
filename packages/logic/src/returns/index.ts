import { insertReturnConfirmation } from './confirm-return';
import { returnLineHandlers } from './line-handlers';
import { supplierReturnHandlers } from './return-handlers';

export * from './rules';
export * from './tables';

export const returnHandlers = [
  ...supplierReturnHandlers,
  ...returnLineHandlers,
  insertReturnConfirmation,
];
