import { DateTime, FixedOffsetZone, type Zone } from 'luxon';

interface CalendarDay {
  /** The timestamps of the day's first and last millisecond. */
  start: string;
  end: string;
  /** A fixed offset, which converts much faster, unless the offset changes during the day. */
  zone: Zone;
}

/** Converts between timestamps and the calendar dates of one time zone. */
export class StoreCalendar {
  private readonly daysByDate = new Map<string, CalendarDay>();

  constructor(private readonly timeZone: string) {}

  getDate(timestamp: string): string {
    return DateTime.fromISO(timestamp, { zone: this.timeZone }).toFormat('yyyy-MM-dd');
  }

  /** Returns null if `isoTime` is out of range. An offset in `isoTime` overrides the time zone. */
  getTimestamp(date: string, isoTime: string): string | null {
    const { zone } = this.getDay(date);
    return DateTime.fromISO(`${date}T${isoTime}`, { zone }).toUTC().toISO();
  }

  getDay(date: string): CalendarDay {
    const cachedDay = this.daysByDate.get(date);
    if (cachedDay) return cachedDay;

    const start = DateTime.fromISO(date, { zone: this.timeZone });
    const end = start.endOf('day');
    const zone = start.offset === end.offset ? FixedOffsetZone.instance(start.offset) : start.zone;
    const day = { start: start.toJSDate().toISOString(), end: end.toJSDate().toISOString(), zone };
    this.daysByDate.set(date, day);
    return day;
  }
}
