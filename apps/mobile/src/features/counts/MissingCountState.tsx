import { useNavigation } from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';

/** Replaces a count that was started offline and then rejected by the server. */
export function MissingCountState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ClipboardX}
      iconColor="warning"
      title={t('counts.missing.title')}
      message={t('counts.missing.message')}
    >
      <Button
        label={t('counts.missing.openSync')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </EmptyState>
  );
}
