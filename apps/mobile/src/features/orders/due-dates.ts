import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar days from today until `isoText`, which are negative once it is overdue. */
export function countDaysUntil(isoText: string): number {
  return differenceInCalendarDays(parseISO(isoText), new Date());
}
