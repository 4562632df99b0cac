import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerRow, TitledRowGroup } from '@/components';
import type { FileOptions, FileReport } from './import-api';

const ENCODINGS = [
  'UTF-8',
  'windows-1252',
  'Shift_JIS',
  'windows-1250',
  'macintosh',
  'UTF-16LE',
] as const;

interface FileFormatGroupProps {
  report: FileReport;
  onChange: (changes: FileOptions) => void;
}

export function FileFormatGroup({ report, onChange }: FileFormatGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledRowGroup title={t('imports.format.title')}>
      {report.encoding !== null && (
        <PickerRow
          title={t('imports.format.encoding')}
          options={ENCODINGS.map((value) => ({
            value,
            label: value,
            description: t(`imports.format.encodings.${value}`),
          }))}
          value={report.encoding}
          placeholder={report.encoding}
          onChange={(encoding) => onChange({ encoding })}
        />
      )}
      <PickerRow
        title={t('imports.format.numbers')}
        options={[
          { value: '.', label: t('imports.format.pointExample') },
          { value: ',', label: t('imports.format.commaExample') },
        ]}
        value={report.decimalSeparator ?? undefined}
        placeholder={t('imports.format.automatic')}
        onChange={(decimalSeparator) => onChange({ decimalSeparator })}
      />
    </TitledRowGroup>
  );
}
