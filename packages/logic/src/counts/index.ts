import { insertCount, updateCount } from './count-lifecycle';
import { incrementCountLine } from './increment-count-line';
import { insertRecount, updateExclusion } from './review-actions';

export * from './apply-count';
export * from './count-results';
export * from './count-review';
export { getCountLineId, isCountFinished, isInCountLocation } from './count-rows';
export * from './tables';

export const countHandlers = [
  insertCount,
  updateCount,
  incrementCountLine,
  insertRecount,
  updateExclusion,
];
