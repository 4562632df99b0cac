import Trash2 from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '@/theme';
import { Icon } from './Icon';

const ACTION_WIDTH = 112;

interface SwipeToRemoveProps extends PropsWithChildren {
  /** Identifies the row, so that a recycled list cell does not stay open. */
  rowId: string;
  onRemove: () => void;
}

/** Removes a row on a left swipe. The caller also offers a visible way to remove it. */
export function SwipeToRemove({ rowId, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  return (
    <Swipeable
      key={rowId}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={onRemove}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon source={Trash2} color="onStatusFill" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorFill,
  },
}));
