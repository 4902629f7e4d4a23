import { sub } from 'date-fns/sub';

import { formatDaysAgo, formatTimeAgo } from '../../src/utils/formatTimeAgo';

const NOW = new Date(2027, 0, 15, 10, 0);

function getTimestampBefore(duration) {
  return sub(NOW, duration).toISOString();
}

describe('formatTimeAgo', () => {
  it.each([
    [{ seconds: 59 }, 'Just now'],
    [{ minutes: 5 }, '5 min ago'],
    [{ minutes: 60 }, '1 hour ago'],
    [{ hours: 23 }, '23 hours ago'],
    [{ hours: 24 }, 'Yesterday'],
    [{ hours: 35 }, '2 days ago'],
  ])('formats an age of %j as %p', (age, expected) => {
    expect(formatTimeAgo(getTimestampBefore(age), NOW)).toBe(expected);
  });

  it('returns "Just now" when the device clock is behind the server', () => {
    expect(formatTimeAgo(getTimestampBefore({ days: -2 }), NOW)).toBe(
      'Just now',
    );
  });
});

describe('formatDaysAgo', () => {
  it.each([
    [{ hours: 10 }, 'today'],
    [{ hours: 11 }, 'yesterday'],
    [{ days: 30 }, '30 days ago'],
    [{ days: 31 }, '1 month ago'],
    [{ days: 65 }, '2 months ago'],
    [{ days: 365 }, '1 year ago'],
  ])('formats an age of %j as %p', (age, expected) => {
    expect(formatDaysAgo(getTimestampBefore(age), NOW)).toBe(expected);
  });

  it('returns "today" when the device clock is behind the server', () => {
    expect(formatDaysAgo(getTimestampBefore({ days: -2 }), NOW)).toBe('today');
  });
});
