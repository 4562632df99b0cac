import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Page, PageScrollView } from '@/components';

interface RecoveryScreenProps {
  cause: 'storage' | 'render';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageScrollView footer={<Button label={t('common.retry')} onPress={onRetry} />}>
        <EmptyState
          icon={LifeBuoy}
          title={t(`common.recovery.${cause}.title`)}
          message={t(`common.recovery.${cause}.message`)}
        />
      </PageScrollView>
    </Page>
  );
}
