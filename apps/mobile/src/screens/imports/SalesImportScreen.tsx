import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { ColumnsGroup } from '@/features/imports/ColumnsGroup';
import { FailedRowsSection } from '@/features/imports/FailedRowsSection';
import { FileFormatGroup } from '@/features/imports/FileFormatGroup';
import { uploadSales, type SalesOptions, type SalesReport } from '@/features/imports/import-api';
import { ImportFlow } from '@/features/imports/ImportFlow';
import { SaleDateField } from '@/features/imports/SaleDateField';
import {
  RecountSection,
  SalesOutcomes,
  SalesSamples,
} from '@/features/imports/SalesReportSections';
import { SalesSourceOffer } from '@/features/imports/SalesSourceOffer';
import { useFileImport } from '@/features/imports/useFileImport';

export function SalesImportScreen(): ReactNode {
  const { t } = useTranslation();
  const fileImport = useFileImport<SalesOptions, SalesReport>(uploadSales);
  const { options, changeOptions } = fileImport;
  const report = fileImport.result ?? fileImport.preview.data;

  const previewContent = report && (
    <>
      <SaleDateField report={report} options={options} onChange={changeOptions} />
      {report.missingInput === null && <SalesOutcomes report={report} />}
      <SalesSamples report={report} />
      <RecountSection report={report} />
      <FailedRowsSection report={report} />
      <ColumnsGroup
        report={report}
        mainFields={['code', 'sku', 'soldQty', 'date']}
        chosenMapping={options.mapping}
        onChange={changeOptions}
      />
      <FileFormatGroup report={report} onChange={changeOptions} />
    </>
  );
  const resultContent = report && (
    <>
      <SalesOutcomes report={report} />
      <RecountSection report={report} />
      <FailedRowsSection report={report} />
      {report.isFirstImport && <SalesSourceOffer />}
    </>
  );

  return (
    <Page>
      <TopBar title={t('imports.sales.title')} dismissal="close" />
      <ImportFlow
        kind="sales"
        fileImport={fileImport}
        changeCount={report ? report.postedCount + report.offsetCount : 0}
        previewContent={previewContent}
        resultContent={resultContent}
      />
    </Page>
  );
}
