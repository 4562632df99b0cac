import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageFooter } from '@/components';

export function StopScanningFooter({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PageFooter>
      <Button label={t('orders.lines.stopScanning')} onPress={onPress} />
    </PageFooter>
  );
}
