import type { ReactNode } from 'react';
import { GroupRow } from '../GroupRow';
import { PickerSheet, type PickerOption } from '../sheet/PickerSheet';
import { useSheet } from '../sheet/useSheet';

interface PickerRowProps<Value> {
  title: string;
  leading?: ReactNode;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  /** Shown while no option has `value`. */
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A row of a `RowGroup` that shows the selected option and opens a sheet to change it. */
export function PickerRow<Value extends string | number | null>({
  leading,
  placeholder,
  ...pickerProps
}: PickerRowProps<Value>): ReactNode {
  const sheet = useSheet();
  const { title, options, value } = pickerProps;
  const valueText = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <>
      <GroupRow title={title} value={valueText} leading={leading} onPress={sheet.open} />
      <PickerSheet {...sheet.props} {...pickerProps} />
    </>
  );
}
