import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, PageFooter } from '@/components';

export interface AddLineProps {
  onScan: () => void;
  onSearch: () => void;
}

export function AddLineButtons({ onScan, onSearch }: AddLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button variant="secondary" icon={ScanBarcode} label={t('common.scan')} onPress={onScan} />
      <Button variant="secondary" icon={Search} label={t('common.search')} onPress={onSearch} />
    </ButtonRow>
  );
}

/** The footer of an empty list of lines, whose next step is to add one. */
export function FirstLineFooter({ onScan, onSearch }: AddLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PageFooter>
      <ButtonRow>
        <Button variant="secondary" icon={Search} label={t('common.search')} onPress={onSearch} />
        <Button icon={ScanBarcode} label={t('common.scan')} onPress={onScan} />
      </ButtonRow>
    </PageFooter>
  );
}
