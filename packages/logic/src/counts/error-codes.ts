export type CountErrorCode =
  | 'count_scope_in_use'
  | 'count_finished'
  | 'count_line_reset'
  | 'recount_outdated'
  | 'counted_out_of_range'
  | 'count_changed'
  | 'snapshot_baseline_required';
