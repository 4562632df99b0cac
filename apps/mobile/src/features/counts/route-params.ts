import type { SessionSegment } from './session/session-queries';

export type CountRouteParams = {
  CountSession: { countId: string; initialSegment?: SessionSegment };
  CountReview: { countId: string };
};
