import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PageScrollView } from '@/components';

export function ImportResult({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PageScrollView
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState icon={CircleCheck} iconColor="success" title={title} />
      {children}
    </PageScrollView>
  );
}
