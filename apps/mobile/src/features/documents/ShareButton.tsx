import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';

export function ShareButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('orders.purchase.share.action');
  return <Button variant="secondary" icon={Share} label={label} onPress={onPress} />;
}
