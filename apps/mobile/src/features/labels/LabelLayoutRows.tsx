import {
  countLabelsPerSheet,
  LABEL_SHEETS,
  labelSheetNameSchema,
  type LabelSheet,
  type LabelSheetName,
} from '@spineout/logic';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  CheckboxRow,
  GroupRow,
  IconTile,
  PickerSheet,
  RowGroup,
  Text,
  useSheet,
} from '@/components';
import { formatLabelPosition, StartPositionGrid } from './StartPositionGrid';

export interface LabelLayout {
  sheetName: LabelSheetName;
  startIndex: number;
  pricesIncludeTax: boolean;
}

interface LabelLayoutRowsProps {
  layout: LabelLayout;
  onChange: (layout: LabelLayout) => void;
}

export function LabelLayoutRows({ layout, onChange }: LabelLayoutRowsProps): ReactNode {
  const { t } = useTranslation();
  const sheetPicker = useSheet();
  const positionPicker = useSheet();
  const selectedSheet = LABEL_SHEETS[layout.sheetName];
  const formatSheetName = (sheet: LabelSheet): string =>
    t(`labels.sheetNames.${sheet.paperSize}`, { qty: countLabelsPerSheet(sheet) });

  const sheetOptions = labelSheetNameSchema.options.map((value) => {
    const { templateNumber, widthMm, heightMm } = LABEL_SHEETS[value];
    const description = t('labels.sheetDetails', { templateNumber, widthMm, heightMm });
    return { value, label: formatSheetName(LABEL_SHEETS[value]), description };
  });

  function selectPosition(startIndex: number): void {
    onChange({ ...layout, startIndex });
    positionPicker.close();
  }

  return (
    <>
      <RowGroup>
        <GroupRow
          title={t('labels.sheet')}
          subtitle={formatSheetName(selectedSheet)}
          leading={<IconTile icon={FileText} />}
          onPress={sheetPicker.open}
        />
        <GroupRow
          title={t('labels.start')}
          subtitle={formatLabelPosition(t, selectedSheet, layout.startIndex)}
          leading={<IconTile icon={LayoutGrid} />}
          onPress={positionPicker.open}
        />
        <CheckboxRow
          title={t('labels.pricesIncludeTax')}
          isChecked={layout.pricesIncludeTax}
          onPress={() => onChange({ ...layout, pricesIncludeTax: !layout.pricesIncludeTax })}
        />
      </RowGroup>
      <PickerSheet
        {...sheetPicker.props}
        title={t('labels.sheet')}
        options={sheetOptions}
        value={layout.sheetName}
        onChange={(sheetName) => onChange({ ...layout, sheetName, startIndex: 0 })}
      />
      <BottomSheet {...positionPicker.props} title={t('labels.start')}>
        <Text color="textSecondary">{t('labels.startHint')}</Text>
        <StartPositionGrid
          sheet={selectedSheet}
          startIndex={layout.startIndex}
          onSelect={selectPosition}
        />
      </BottomSheet>
    </>
  );
}
