import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { listInitialLabelLines } from '@/features/labels/label-lines';
import { LabelEditor } from '@/features/labels/LabelEditor';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery({
    queryKey: ['initialLabelLines', route.params],
    tables: ['products', 'receipt_lines'],
    read: (executor) => listInitialLabelLines(executor, route.params),
  });
  return (
    <Page>
      <TopBar title={t('labels.title')} />
      <QueryContent query={query}>{(lines) => <LabelEditor initialLines={lines} />}</QueryContent>
    </Page>
  );
}
