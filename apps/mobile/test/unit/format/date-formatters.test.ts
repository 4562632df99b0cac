import { createDateFormatters } from '@/features/format/date-formatters';
import { createI18n } from '@/i18n';

it.each(['formatDate', 'formatDayAndMonth', 'formatFullDate', 'formatTime'])(
  '%s returns no breaking space',
  (formatterName) => {
    const formatters = createDateFormatters('en-US', createI18n().t);

    expect(formatters[formatterName]('2027-02-08T12:00:00Z')).not.toContain(' ');
  },
);
