import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, TitledRowGroup } from '@/components';
import { hasColumn, type ProductOptions, type ProductReport } from './import-api';

interface ProductOptionsGroupProps {
  report: ProductReport;
  options: ProductOptions;
  onChange: (changes: ProductOptions) => void;
}

/** Lists only the options that affect this file. */
export function ProductOptionsGroup({
  report,
  options,
  onChange,
}: ProductOptionsGroupProps): ReactNode {
  const { t } = useTranslation();
  const hasPrices = hasColumn(report, 'retailPrice');
  const hasStockDifferences = report.keptStockCount > 0 || options.overwriteStock !== undefined;
  if (!hasPrices && !hasStockDifferences) return null;

  function renderOption(name: 'pricesIncludeTax' | 'overwriteStock'): ReactNode {
    return (
      <CheckboxRow
        title={t(`imports.products.${name}`)}
        subtitle={t(`imports.products.${name}Hint`)}
        isChecked={options[name] ?? false}
        onPress={() => onChange({ [name]: !options[name] })}
      />
    );
  }

  return (
    <TitledRowGroup title={t('imports.products.options')}>
      {hasPrices && renderOption('pricesIncludeTax')}
      {hasStockDifferences && renderOption('overwriteStock')}
    </TitledRowGroup>
  );
}
