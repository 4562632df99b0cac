import { RootStack } from '@/navigation/root-stack';
import { CountReviewScreen } from './CountReviewScreen';
import { CountSessionScreen } from './CountSessionScreen';

export const countRoutes = (
  <>
    <RootStack.Screen name="CountSession" component={CountSessionScreen} />
    <RootStack.Screen name="CountReview" component={CountReviewScreen} />
  </>
);
