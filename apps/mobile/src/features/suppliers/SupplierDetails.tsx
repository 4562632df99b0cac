import type { Supplier } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, PageScrollView, RowGroup, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { allowEmailBreaks } from '@/i18n/line-breaks';

/** The read-only view of `supplier`. */
export function SupplierDetails({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatRate } = useFormatters();
  return (
    <PageScrollView>
      <Text role="heading" variant="detailTitle">
        {supplier.name}
      </Text>
      <RowGroup>
        <GroupRow
          title={t('orders.suppliers.fields.leadDays')}
          value={formatCount(supplier.leadDays)}
        />
        <GroupRow
          title={t('orders.suppliers.fields.accountNumber')}
          value={supplier.accountNumber ?? t('common.none')}
        />
        <GroupRow
          title={t('orders.suppliers.fields.discountRate')}
          value={formatRate(supplier.discountRate)}
        />
        <GroupRow
          title={t('orders.suppliers.fields.contactNote')}
          subtitle={allowEmailBreaks(supplier.contactNote ?? t('common.none'))}
        />
      </RowGroup>
    </PageScrollView>
  );
}
