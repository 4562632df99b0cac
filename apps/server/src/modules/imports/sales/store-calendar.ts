import { DateTime } from 'luxon';

/** Converts between timestamps and the calendar dates of one time zone. */
export class StoreCalendar {
  private readonly rangesByDate = new Map<string, DayRange>();

  constructor(private readonly timeZone: string) {}

  getDate(timestamp: string): string {
    return DateTime.fromISO(timestamp, { zone: this.timeZone }).toFormat('yyyy-MM-dd');
  }

  /** Returns null if `isoTime` is out of range. An offset in `isoTime` overrides the time zone. */
  getTimestamp(date: string, isoTime: string): string | null {
    return DateTime.fromISO(`${date}T${isoTime}`, { zone: this.timeZone }).toUTC().toISO();
  }

  getDayRange(date: string): DayRange {
    let range = this.rangesByDate.get(date);
    if (!range) {
      const day = DateTime.fromISO(date, { zone: this.timeZone });
      range = {
        start: day.toJSDate().toISOString(),
        end: day.endOf('day').toJSDate().toISOString(),
      };
      this.rangesByDate.set(date, range);
    }
    return range;
  }
}

/** The first and the last millisecond of a day. */
interface DayRange {
  start: string;
  end: string;
}
