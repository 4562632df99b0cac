import type { ValidProductCode } from '@spineout/logic';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, type SheetProps } from '@/components';
import { CodeEntryForm } from './CodeEntryForm';

interface CodeEntrySheetProps extends SheetProps {
  submitLabel: string;
  onCode: (code: ValidProductCode) => void;
  onSearch: () => void;
}

export function CodeEntrySheet({
  submitLabel,
  onCode,
  onSearch,
  ...sheetProps
}: CodeEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} title={t('scanning.typeCode')}>
      <CodeEntryForm
        autoFocus
        submitLabel={submitLabel}
        onCode={(code) => {
          sheetProps.onClose();
          onCode(code);
        }}
      />
      <Button
        variant="secondary"
        icon={Search}
        label={t('scanning.searchInstead')}
        onPress={() => {
          sheetProps.onClose();
          onSearch();
        }}
      />
    </BottomSheet>
  );
}
