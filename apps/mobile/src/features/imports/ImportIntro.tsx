import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, PageScrollView, Text } from '@/components';
import { useSyncState } from '@/features/sync-status/useSyncState';
import { ExampleTable } from './ExampleTable';

const ICONS = { products: FileSpreadsheet, sales: ReceiptText };

interface ImportIntroProps {
  kind: keyof typeof ICONS;
  onPickFile: () => void;
}

export function ImportIntro({ kind, onPickFile }: ImportIntroProps): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useSyncState();
  return (
    <PageScrollView
      footer={
        <Button
          icon={FileUp}
          label={t('imports.chooseFile')}
          isDisabled={!isOnline}
          onPress={onPickFile}
        />
      }
    >
      {!isOnline && <Notice tone="warning" message={t('imports.offline')} />}
      <EmptyState
        icon={ICONS[kind]}
        title={t(`imports.${kind}.introTitle`)}
        message={t(`imports.${kind}.introMessage`)}
      />
      <ExampleTable kind={kind} />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('imports.formats')}
      </Text>
    </PageScrollView>
  );
}
