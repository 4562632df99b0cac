import type { ReactElement } from 'react';

interface SegmentedControlProps<Value extends string> {
  label: string;
  value: Value;
  labelsByValue: Record<NoInfer<Value>, string>;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  value: selectedValue,
  labelsByValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const values = Object.keys(labelsByValue) as Value[];
  return (
    <fieldset>
      <legend className="caption">{label}</legend>
      <div className="segments">
        {values.map((value) => (
          <button
            key={value}
            type="button"
            aria-pressed={value === selectedValue}
            onClick={() => onChange(value)}
          >
            {labelsByValue[value]}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
