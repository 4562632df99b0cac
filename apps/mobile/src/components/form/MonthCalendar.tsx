import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme';
import { IconButton } from '../IconButton';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_WEEK_COUNT = 6;

interface MonthCalendarProps {
  selectedDate: Date | null;
  weekStartsOn: Day;
  onSelect: (date: Date) => void;
}

/** A month in weeks, named in the app's language. Its parent has the page gutter. */
export function MonthCalendar({
  selectedDate,
  weekStartsOn,
  onSelect,
}: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const formats = useMemo(() => createFormats(i18n.language), [i18n.language]);
  const [month, setMonth] = useState(() => startOfMonth(selectedDate ?? new Date()));
  const weeks = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn });

  function renderDay(day: Date): ReactNode {
    if (!isSameMonth(day, month)) return <View key={day.getDay()} style={styles.day} />;
    const isSelected = selectedDate !== null && isSameDay(day, selectedDate);
    return (
      <Touchable
        key={day.getDay()}
        role="radio"
        aria-label={formats.day.format(day)}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        style={[styles.day, isToday(day) && styles.today, isSelected && styles.selectedDay]}
      >
        <Text
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <VStack gap="md">
      <HStack gap="sm">
        <Text role="heading" variant="barTitle" style={styles.title}>
          {formats.month.format(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </HStack>
      <HStack aria-hidden style={styles.week}>
        {listWeekDays(month, weekStartsOn).map((day) => (
          <Text
            key={day.getDay()}
            variant="code"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.weekday}
          >
            {formats.weekday.format(day)}
          </Text>
        ))}
      </HStack>
      <View style={styles.weeks}>
        {weeks.map((week) => (
          <HStack key={week.getTime()} style={styles.week}>
            {listWeekDays(week, weekStartsOn).map(renderDay)}
          </HStack>
        ))}
      </View>
    </VStack>
  );
}

function createFormats(
  languageTag: string,
): Record<'month' | 'weekday' | 'day', Intl.DateTimeFormat> {
  return {
    month: new Intl.DateTimeFormat(languageTag, { year: 'numeric', month: 'long' }),
    weekday: new Intl.DateTimeFormat(languageTag, { weekday: 'short' }),
    day: new Intl.DateTimeFormat(languageTag, { weekday: 'long', month: 'long', day: 'numeric' }),
  };
}

function listWeekDays(date: Date, weekStartsOn: Day): Date[] {
  return eachDayOfInterval({
    start: startOfWeek(date, { weekStartsOn }),
    end: endOfWeek(date, { weekStartsOn }),
  });
}

const useStyles = createThemedStyles((colors) => ({
  title: { flex: 1 },
  // A constant height keeps the month buttons in place.
  weeks: { height: MAX_WEEK_COUNT * sizes.touchTarget },
  // Seven touch targets fit a 320-point window only if they extend into the gutter.
  week: { justifyContent: 'space-around', marginHorizontal: -spacing.lg },
  weekday: { flex: 1 },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: { backgroundColor: colors.accentTonal },
  selectedDay: { backgroundColor: colors.accent },
}));
