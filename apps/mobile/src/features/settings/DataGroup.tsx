import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, PickerRow, TitledRowGroup } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import { ExportRow } from './ExportRow';
import { useChangeSalesSource } from './useChangeSalesSource';

const SALES_SOURCES = ['app', 'files'] as const;

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, isAdmin, isReadOnly } = useAccount();
  const changeSalesSource = useChangeSalesSource();
  if (!isAdmin) return null;

  const title = t('imports.settings.section');
  if (isReadOnly)
    return (
      <TitledRowGroup title={title}>
        <ExportRow />
      </TitledRowGroup>
    );
  return (
    <TitledRowGroup title={title}>
      <GroupRow
        title={t('imports.products.title')}
        leading={<IconTile icon={FileUp} />}
        onPress={() => navigation.navigate('ProductImport')}
      />
      <GroupRow
        title={t('imports.sales.title')}
        leading={<IconTile icon={ReceiptText} />}
        onPress={() => navigation.navigate('SalesImport')}
      />
      <PickerRow
        title={t('imports.settings.salesSource')}
        leading={<IconTile icon={ShoppingBag} />}
        options={SALES_SOURCES.map((value) => ({
          value,
          label: t(`imports.settings.salesSources.${value}`),
          description: t(`imports.settings.salesSourceHints.${value}`),
        }))}
        value={store.salesSource}
        onChange={changeSalesSource.run}
      />
      <ExportRow />
    </TitledRowGroup>
  );
}
