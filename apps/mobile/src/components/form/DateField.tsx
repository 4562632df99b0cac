import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useServices } from '@/platform/ServicesContext';
import { Button } from '../Button';
import { BottomSheet } from '../sheet/BottomSheet';
import { useSheet } from '../sheet/useSheet';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  /** Shown for a null `value`, and on the button that clears it. */
  emptyLabel: string;
  /** An ISO calendar date. */
  value: string | null;
  valueText: string | null;
  onChange: (value: string | null) => void;
}

export function DateField({
  label,
  emptyLabel,
  value,
  valueText,
  onChange,
}: DateFieldProps): ReactNode {
  const { weekStartsOn } = useServices().locale;
  const sheet = useSheet();

  function selectDate(date: Date | null): void {
    onChange(date ? formatISO(date, { representation: 'date' }) : null);
    sheet.close();
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        placeholder={emptyLabel}
        icon={CalendarDays}
        onPress={sheet.open}
      />
      <BottomSheet {...sheet.props} title={label}>
        <MonthCalendar
          selectedDate={value === null ? null : parseISO(value)}
          weekStartsOn={weekStartsOn}
          onSelect={selectDate}
        />
        {value !== null && (
          <Button variant="secondary" label={emptyLabel} onPress={() => selectDate(null)} />
        )}
      </BottomSheet>
    </>
  );
}
