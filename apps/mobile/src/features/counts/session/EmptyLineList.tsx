import type { Count } from '@spineout/logic';
import Check from 'lucide-react-native/icons/check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupRow, IconTile, RowGroup, VStack } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import { spacing } from '@/theme';
import { formatReviewAction } from '../count-display';
import { useCountNavigation } from '../useCountNavigation';
import type { SessionListName } from './session-queries';

const ICONS = { counted: ScanBarcode, uncounted: Check, search: SearchX };

interface EmptyLineListProps {
  count: Count;
  listName: SessionListName;
}

export function EmptyLineList({ count, listName }: EmptyLineListProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const { changeStatus } = useCountNavigation(count);
  const canClose = listName === 'uncounted' && isAdmin && !isReadOnly;
  return (
    <VStack style={styles.container}>
      <RowGroup>
        <GroupRow
          title={t(`counts.session.empty.${listName}.title`)}
          subtitle={
            canClose ? formatReviewAction(t, count) : t(`counts.session.empty.${listName}.hint`)
          }
          leading={<IconTile icon={ICONS[listName]} />}
          onPress={canClose ? () => changeStatus.run('review') : undefined}
        />
      </RowGroup>
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
