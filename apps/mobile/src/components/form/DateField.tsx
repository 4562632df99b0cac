import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { Calendar, en, ja, registerTranslation } from 'react-native-paper-dates';
import { spacing, useColors } from '@/theme';
import { Button } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { BottomSheet } from '../sheet/BottomSheet';
import { useSheet } from '../sheet/useSheet';
import { PickerField } from './PickerField';

registerTranslation('en', en);
registerTranslation('ja', ja);

const CALENDAR_HEIGHT = 410;

// The calendar names Material icons, whose font the app does not ship.
const CALENDAR_ICONS: Record<string, IconSource> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-up': ChevronUp,
};
const PAPER_SETTINGS = {
  icon: ({ name }: { name: string }) => <Icon source={CALENDAR_ICONS[name] ?? ChevronDown} />,
};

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
  const { i18n } = useTranslation();
  const calendarTheme = useCalendarTheme();
  const sheet = useSheet();

  function selectDate(date: Date | undefined): void {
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
        <View style={styles.calendar}>
          <PaperProvider theme={calendarTheme} settings={PAPER_SETTINGS}>
            <Calendar
              mode="single"
              locale={i18n.resolvedLanguage ?? 'en'}
              date={value === null ? undefined : parseISO(value)}
              onChange={({ date }) => selectDate(date)}
            />
          </PaperProvider>
        </View>
        {value !== null && (
          <Button variant="secondary" label={emptyLabel} onPress={() => selectDate(undefined)} />
        )}
      </BottomSheet>
    </>
  );
}

/** The calendar paints its header with `elevation.level3`, which must match the sheet. */
function useCalendarTheme(): MD3Theme {
  const theme = useTheme();
  const elevation = { ...theme.colors.elevation, level3: useColors().card };
  const onSurfaceVariant = theme.colors.onSurface;
  return { ...theme, colors: { ...theme.colors, elevation, onSurfaceVariant } };
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -spacing.lg },
});
