import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { ColumnsGroup } from '@/features/imports/ColumnsGroup';
import { FailedRowsSection } from '@/features/imports/FailedRowsSection';
import { FileFormatGroup } from '@/features/imports/FileFormatGroup';
import {
  uploadProducts,
  type ProductOptions,
  type ProductReport,
} from '@/features/imports/import-api';
import { ImportFlow } from '@/features/imports/ImportFlow';
import { ProductOptionsGroup } from '@/features/imports/ProductOptionsGroup';
import {
  ProductOutcomes,
  ProductSamples,
  RoundedPricesSection,
} from '@/features/imports/ProductReportSections';
import { useFileImport } from '@/features/imports/useFileImport';

export function ProductImportScreen(): ReactNode {
  const { t } = useTranslation();
  const fileImport = useFileImport<ProductOptions, ProductReport>(uploadProducts);
  const { options, changeOptions } = fileImport;
  const report = fileImport.result ?? fileImport.preview.data;

  const previewContent = report && (
    <>
      {report.missingInput === null && (
        <>
          <ProductOutcomes report={report} />
          <ProductOptionsGroup report={report} options={options} onChange={changeOptions} />
        </>
      )}
      <ProductSamples report={report} />
      <FailedRowsSection report={report} />
      <RoundedPricesSection report={report} />
      <ColumnsGroup
        report={report}
        mainFields={['code', 'title', 'retailPrice', 'onHand']}
        chosenMapping={options.mapping}
        onChange={changeOptions}
      />
      <FileFormatGroup report={report} onChange={changeOptions} />
    </>
  );
  const resultContent = report && (
    <>
      <ProductOutcomes report={report} />
      <FailedRowsSection report={report} />
      <RoundedPricesSection report={report} />
    </>
  );

  return (
    <Page>
      <TopBar title={t('imports.products.title')} dismissal="close" />
      <ImportFlow
        kind="products"
        fileImport={fileImport}
        changeCount={report ? report.createdCount + report.updatedCount : 0}
        previewContent={previewContent}
        resultContent={resultContent}
      />
    </Page>
  );
}
