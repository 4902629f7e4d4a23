import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Never negative, because the device clock can be behind the server's. */
export function countCalendarDaysSince(timestamp, now = Date.now()) {
  return Math.max(0, differenceInCalendarDays(now, timestamp));
}

export function formatDate(timestamp) {
  return format(timestamp, 'd MMM yyyy');
}

export function formatClockTime(timestamp) {
  return format(timestamp, 'h:mm aaa');
}
