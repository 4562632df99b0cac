import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { preventSpaceBreaks } from '@/i18n/line-breaks';

/** Each function takes an ISO timestamp. `formatDate` also takes a calendar date. */
export interface DateFormatters {
  /** "4 Jan", with the year if it is not the current one. */
  formatDate: (isoText: string) => string;
  /** "4 Jan", never with the year. */
  formatDayAndMonth: (timestamp: string) => string;
  /** "4 Jan 2027". */
  formatFullDate: (timestamp: string) => string;
  formatTime: (timestamp: string) => string;
  /** "Today, 11:20", "Yesterday, 9:05", and the date alone for earlier days. */
  formatRecentTime: (timestamp: string) => string;
}

export function createDateFormatters(languageTag: string, t: TFunction): DateFormatters {
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const dayFormat = new Intl.DateTimeFormat(languageTag, dayOptions);
  const yearFormat = new Intl.DateTimeFormat(languageTag, { ...dayOptions, year: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });

  function formatDate(isoText: string): string {
    // parseISO reads a calendar date as local midnight, so it never shifts with the time zone.
    const date = parseISO(isoText);
    return preventSpaceBreaks((isThisYear(date) ? dayFormat : yearFormat).format(date));
  }

  function formatDayAndMonth(timestamp: string): string {
    return preventSpaceBreaks(dayFormat.format(new Date(timestamp)));
  }

  function formatFullDate(timestamp: string): string {
    return preventSpaceBreaks(yearFormat.format(new Date(timestamp)));
  }

  function formatTime(timestamp: string): string {
    return preventSpaceBreaks(timeFormat.format(new Date(timestamp)));
  }

  function formatRecentTime(timestamp: string): string {
    if (isToday(timestamp)) return t('common.todayAt', { time: formatTime(timestamp) });
    if (isYesterday(timestamp)) return t('common.yesterdayAt', { time: formatTime(timestamp) });
    return formatDate(timestamp);
  }

  return { formatDate, formatDayAndMonth, formatFullDate, formatTime, formatRecentTime };
}
