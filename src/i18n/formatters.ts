import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { translate, type Locale } from './translate';

type DateInput = Date | string;

export type Formatters = {
  /** "500 m", "1.2 km": rounded to 100 m, and never less than 100 m. */
  formatDistance: (distanceM: number) => string;
  formatRating: (rating: number) => string;
  /** "2 hours ago" */
  formatRelativeTime: (date: DateInput) => string;
  /** "2 h ago" */
  formatShortRelativeTime: (date: DateInput) => string;
  /** "09:38" */
  formatClockTime: (date: DateInput) => string;
  /** "March 2026" */
  formatMonthYear: (date: DateInput) => string;
  /** "Sat 16 Jan, 11:00" */
  formatDateTime: (date: DateInput) => string;
  /** "Today", "Yesterday", "Sat 16 Jan", or the full date in another year. */
  formatDay: (date: DateInput) => string;
  /** "09:38" today, then "Yesterday", "Tue" within a week, and "3 Jan". */
  formatTimestamp: (date: DateInput) => string;
};

// en-GB shares the day-month order and the 24-hour clock with Turkish.
const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', tr: 'tr-TR' };

const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 24 * 60;
const RELATIVE_TIME_UNITS = [
  { name: 'year', minuteCount: 365 * MINUTES_PER_DAY },
  { name: 'month', minuteCount: 30 * MINUTES_PER_DAY },
  { name: 'week', minuteCount: DAYS_PER_WEEK * MINUTES_PER_DAY },
  { name: 'day', minuteCount: MINUTES_PER_DAY },
  { name: 'hour', minuteCount: 60 },
  { name: 'minute', minuteCount: 1 },
] as const;

function createDateFormatter(
  locale: Locale,
  options: Intl.DateTimeFormatOptions,
): (date: DateInput) => string {
  const dateTimeFormat = new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], options);
  return (date) => dateTimeFormat.format(new Date(date));
}

/** Hermes has no Intl.RelativeTimeFormat, so the phrases come from the translations. */
function createRelativeTimeFormatter(
  locale: Locale,
  scope: 'relativeTime' | 'shortRelativeTime',
): (date: DateInput) => string {
  return (date) => {
    const elapsedMinutes = differenceInMinutes(new Date(), date);
    const unit = RELATIVE_TIME_UNITS.find(({ minuteCount }) => elapsedMinutes >= minuteCount);
    if (!unit) {
      return translate(locale, 'common.justNow');
    }
    const count = Math.floor(elapsedMinutes / unit.minuteCount);
    return translate(locale, `common.${scope}.${unit.name}`, { count });
  };
}

export function createFormatters(locale: Locale): Formatters {
  const languageTag = LANGUAGE_TAGS[locale];
  const distanceFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const ratingFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const formatClockTime = createDateFormatter(locale, { hour: '2-digit', minute: '2-digit' });
  const formatFullDate = createDateFormatter(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const formatWeekday = createDateFormatter(locale, { weekday: 'short' });
  const formatDayMonth = createDateFormatter(locale, { day: 'numeric', month: 'short' });
  const formatWeekdayDayMonth = createDateFormatter(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  function formatDistance(distanceM: number): string {
    const roundedDistanceM = Math.max(1, Math.round(distanceM / 100)) * 100;
    return roundedDistanceM < 1000
      ? `${roundedDistanceM} m`
      : `${distanceFormat.format(roundedDistanceM / 1000)} km`;
  }

  function formatDay(date: DateInput): string {
    const now = new Date();
    const elapsedDays = differenceInCalendarDays(now, date);
    if (elapsedDays === 0) return translate(locale, 'common.today');
    if (elapsedDays === 1) return translate(locale, 'common.yesterday');
    const isCurrentYear = new Date(date).getFullYear() === now.getFullYear();
    return isCurrentYear ? formatWeekdayDayMonth(date) : formatFullDate(date);
  }

  function formatTimestamp(date: DateInput): string {
    const elapsedDays = differenceInCalendarDays(new Date(), date);
    if (elapsedDays <= 0) return formatClockTime(date);
    if (elapsedDays === 1) return translate(locale, 'common.yesterday');
    return elapsedDays < DAYS_PER_WEEK ? formatWeekday(date) : formatDayMonth(date);
  }

  return {
    formatDistance,
    formatRating: (rating) => ratingFormat.format(rating),
    formatRelativeTime: createRelativeTimeFormatter(locale, 'relativeTime'),
    formatShortRelativeTime: createRelativeTimeFormatter(locale, 'shortRelativeTime'),
    formatClockTime,
    formatMonthYear: createDateFormatter(locale, { month: 'long', year: 'numeric' }),
    formatDateTime: (date) => `${formatWeekdayDayMonth(date)}, ${formatClockTime(date)}`,
    formatDay,
    formatTimestamp,
  };
}
