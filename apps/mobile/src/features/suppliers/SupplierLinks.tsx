import { useNavigation } from '@react-navigation/native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup } from '@/components';
import { selectRows } from '@/database/row-reader';
import { useLocalQuery } from '@/features/session/useLocalQuery';

/** Links to the suppliers, and to their returns once the store has any. */
export function SupplierLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: returns = [] } = useLocalQuery({
    queryKey: ['supplierReturnRows'],
    tables: ['supplier_returns'],
    read: (executor) => selectRows(executor, 'supplier_returns'),
  });

  const count = returns.filter(({ status }) => status === 'draft' || status === 'confirmed').length;
  return (
    <RowGroup>
      <GroupRow
        title={t('orders.suppliers.title')}
        leading={<IconTile icon={Truck} />}
        onPress={() => navigation.navigate('Suppliers')}
      />
      {returns.length > 0 && (
        <GroupRow
          title={t('returns.title')}
          subtitle={count > 0 ? t('returns.openCount', { count }) : null}
          leading={<IconTile icon={PackageMinus} />}
          onPress={() => navigation.navigate('SupplierReturns')}
        />
      )}
    </RowGroup>
  );
}
