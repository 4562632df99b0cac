import type { Count } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, TextButton, VStack } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import { spacing } from '@/theme';
import { useCountNavigation } from '../useCountNavigation';
import type { SessionSegment } from './session-queries';

interface EmptyLineListProps {
  count: Count;
  list: SessionSegment | 'search';
}

export function EmptyLineList({ count, list }: EmptyLineListProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const { changeStatus } = useCountNavigation(count);
  return (
    <VStack style={styles.container}>
      <Text color="textSecondary" align="center">
        {t(`counts.session.empty.${list}`)}
      </Text>
      {list === 'uncounted' && isAdmin && !isReadOnly && (
        <TextButton label={t('counts.actions.close')} onPress={() => changeStatus.run('review')} />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', padding: spacing.xl } });
