import { useNavigation } from '@react-navigation/native';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup } from '@/components';
import { selectRows } from '@/database/row-reader';
import { useLocalQuery } from '@/features/session/useLocalQuery';

/** Links to the supplier returns, once the store has any. */
export function OpenReturnsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: returns = [] } = useLocalQuery({
    queryKey: ['supplierReturnRows'],
    tables: ['supplier_returns'],
    read: (executor) => selectRows(executor, 'supplier_returns'),
  });
  if (returns.length === 0) return null;

  const count = returns.filter(({ status }) => status === 'draft' || status === 'confirmed').length;
  return (
    <RowGroup>
      <GroupRow
        title={t('returns.title')}
        subtitle={count > 0 ? t('returns.openCount', { count }) : null}
        leading={<IconTile icon={PackageMinus} />}
        onPress={() => navigation.navigate('SupplierReturns')}
      />
    </RowGroup>
  );
}
