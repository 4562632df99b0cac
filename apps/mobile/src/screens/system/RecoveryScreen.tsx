import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Page, PageScrollView, VStack } from '@/components';

interface RecoveryScreenProps {
  cause: 'storage' | 'render';
  onRetry: () => void;
  onSignOut?: () => void;
}

export function RecoveryScreen({ cause, onRetry, onSignOut }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageScrollView>
        <EmptyState
          icon={LifeBuoy}
          title={t(`common.recovery.${cause}.title`)}
          message={t(`common.recovery.${cause}.message`)}
        />
        <VStack gap="md">
          <Button label={t('common.retry')} onPress={onRetry} />
          {onSignOut && (
            <Button label={t('auth.signOut')} variant="secondary" onPress={onSignOut} />
          )}
        </VStack>
      </PageScrollView>
    </Page>
  );
}
