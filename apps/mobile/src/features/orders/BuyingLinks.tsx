import { useNavigation } from '@react-navigation/native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup } from '@/components';
import { selectRows } from '@/database/row-reader';
import { useAccount } from '@/features/session/AccountContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';

/** Links to suppliers, returns and labels, below the purchase orders. */
export function BuyingLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useAccount();
  const { data: openReturns = [] } = useLocalQuery({
    queryKey: ['openSupplierReturns'],
    tables: ['supplier_returns'],
    read: (executor) =>
      selectRows(executor, 'supplier_returns', "WHERE status IN ('draft', 'confirmed')"),
  });
  const count = openReturns.length;

  return (
    <RowGroup>
      <GroupRow
        title={t('orders.suppliers.title')}
        leading={<IconTile icon={Truck} />}
        onPress={() => navigation.navigate('Suppliers')}
      />
      <GroupRow
        title={t('returns.title')}
        subtitle={count > 0 ? t('returns.openCount', { count }) : null}
        leading={<IconTile icon={PackageMinus} />}
        onPress={() => navigation.navigate('SupplierReturns')}
      />
      {!isReadOnly && (
        <GroupRow
          title={t('labels.print')}
          leading={<IconTile icon={Tag} />}
          onPress={() => navigation.navigate('Labels')}
        />
      )}
    </RowGroup>
  );
}
