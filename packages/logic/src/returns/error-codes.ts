export type ReturnErrorCode = 'return_locked' | 'return_changed' | 'return_exceeds_available';
