import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerRow, RowGroup, SectionHeader, VStack } from '@/components';
import type { FileOptions, FileReport, ImportField } from './import-api';

interface ColumnsGroupProps {
  report: FileReport;
  /** These are listed even if the file has no column for them. */
  mainFields: ImportField[];
  /** The columns that the user has chosen so far. The server detects the others. */
  chosenMapping: FileOptions['mapping'];
  onChange: (changes: FileOptions) => void;
}

export function ColumnsGroup({
  report,
  mainFields,
  chosenMapping,
  onChange,
}: ColumnsGroupProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const getColumnIndex = (field: ImportField): number | null => report.mapping[field]?.[0] ?? null;
  const fields = (Object.keys(report.mapping) as ImportField[]).filter(
    (field) =>
      isExpanded ||
      mainFields.includes(field) ||
      getColumnIndex(field) !== null ||
      chosenMapping?.[field],
  );
  const columnOptions = report.columns.map(({ header, sampleValue }, index) => ({
    value: index,
    label: header || t('imports.columns.unnamed', { number: index + 1 }),
    description: sampleValue,
  }));

  return (
    <VStack>
      <SectionHeader
        title={t('imports.columns.title')}
        action={{
          label: t(isExpanded ? 'imports.columns.showFewer' : 'imports.columns.showAll'),
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      <RowGroup>
        {fields.map((field) => (
          <PickerRow<number | null>
            key={field}
            title={t(`imports.fields.${field}`)}
            options={[
              {
                value: null,
                label: t(`imports.columns.${field === 'soldQty' ? 'onePerRow' : 'absent'}`),
              },
              ...columnOptions,
            ]}
            value={getColumnIndex(field)}
            onChange={(index) =>
              onChange({ mapping: { ...chosenMapping, [field]: index === null ? [] : [index] } })
            }
          />
        ))}
      </RowGroup>
    </VStack>
  );
}
