import { countCalendarDaysSince } from '../../../utils/dates';

const SECTIONS_BY_DAY_COUNT = ['today', 'yesterday'];

/** Turns notifications, newest first, into rows that know their section and their position in it. */
export function groupNotifications(notifications, now = Date.now()) {
  const sections = notifications.map(
    ({ createdAt }) =>
      SECTIONS_BY_DAY_COUNT[countCalendarDaysSince(createdAt, now)] ??
      'earlier',
  );
  return notifications.map((notification, index) => ({
    id: notification.id,
    notification,
    section: sections[index],
    isFirst: sections[index] !== sections[index - 1],
    isLast: sections[index] !== sections[index + 1],
  }));
}
