import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import i18n from '../i18n';
import { capitalizeText } from './capitalizeText';
import { countCalendarDaysSince } from './dates';

const HOURS_PER_DAY = 24;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/**
 * An age in calendar days for use inside a sentence: "today", "2 days ago", "3
 * months ago".
 */
export function formatDaysAgo(timestamp, now = Date.now()) {
  const dayCount = countCalendarDaysSince(timestamp, now);
  if (dayCount === 0) {
    return i18n.t('common:time.today');
  }
  if (dayCount === 1) {
    return i18n.t('common:time.yesterday');
  }
  if (dayCount <= DAYS_PER_MONTH) {
    return i18n.t('common:time.daysAgo', { count: dayCount });
  }
  if (dayCount < DAYS_PER_YEAR) {
    return i18n.t('common:time.monthsAgo', {
      count: Math.floor(dayCount / DAYS_PER_MONTH),
    });
  }
  return i18n.t('common:time.yearsAgo', {
    count: Math.floor(dayCount / DAYS_PER_YEAR),
  });
}

/**
 * An age that stands alone. A future `timestamp` (a slow device clock) gives
 * "Just now".
 */
export function formatTimeAgo(timestamp, now = Date.now()) {
  const minuteCount = differenceInMinutes(now, timestamp);
  const hourCount = differenceInHours(now, timestamp);
  if (minuteCount < 1) {
    return i18n.t('common:time.justNow');
  }
  if (hourCount < 1) {
    return i18n.t('common:time.minutesAgo', { count: minuteCount });
  }
  if (hourCount < HOURS_PER_DAY) {
    return i18n.t('common:time.hoursAgo', { count: hourCount });
  }
  return capitalizeText(formatDaysAgo(timestamp, now));
}
