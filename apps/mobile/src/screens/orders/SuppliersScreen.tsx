import type { Supplier } from '@spineout/logic';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  GroupRow,
  IconButton,
  IconTile,
  Page,
  Pill,
  RowGroupCell,
  TopBar,
  useListContentStyle,
  VirtualList,
} from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { useAccount } from '@/features/session/AccountContext';
import { useSuppliers } from '@/features/suppliers/supplier-hooks';
import type { ScreenProps } from '@/navigation/root-stack';

export function SuppliersScreen({ navigation }: ScreenProps<'Suppliers'>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const { formatRate } = useFormatters();
  const contentStyle = useListContentStyle();
  const query = useSuppliers();
  const canEdit = isAdmin && !isReadOnly;
  const addSupplier = (): void => navigation.navigate('SupplierEdit');

  function renderSuppliers(suppliers: Supplier[]): ReactNode {
    if (suppliers.length === 0) {
      return (
        <EmptyState
          icon={Truck}
          title={t('orders.suppliers.empty')}
          message={t(isAdmin ? 'orders.suppliers.emptyHint' : 'orders.suppliers.emptyStaffHint')}
        >
          {canEdit && <Button label={t('orders.suppliers.add')} onPress={addSupplier} />}
        </EmptyState>
      );
    }
    return (
      <VirtualList
        data={suppliers}
        keyExtractor={(supplier) => supplier.id}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <RowGroupCell index={index} rowCount={suppliers.length}>
            <GroupRow
              title={item.name}
              subtitle={joinDetails(
                t('orders.suppliers.leadTime', { count: item.leadDays }),
                item.discountRate !== '0' &&
                  t('orders.suppliers.discount', { rate: formatRate(item.discountRate) }),
              )}
              leading={<IconTile icon={Truck} />}
              trailing={item.archived ? <Pill label={t('orders.suppliers.archived')} /> : undefined}
              onPress={() => navigation.navigate('SupplierEdit', { supplierId: item.id })}
            />
          </RowGroupCell>
        )}
      />
    );
  }

  return (
    <Page>
      <TopBar title={t('orders.suppliers.title')}>
        {canEdit && !!query.data?.length && (
          <IconButton icon={Plus} label={t('orders.suppliers.add')} onPress={addSupplier} />
        )}
      </TopBar>
      <QueryContent query={query}>{renderSuppliers}</QueryContent>
    </Page>
  );
}
