import { groupNotifications } from '../../../../src/screens/signedIn/notifications/groupNotifications';

it('groups by calendar day and marks the ends of each group', () => {
  const createdTimes = [
    '09T00:20',
    '09T00:10',
    '08T23:50',
    '07T12:00',
    '01T12:00',
  ];
  const notifications = createdTimes.map(time => ({
    id: time,
    createdAt: `2027-01-${time}`,
  }));

  const rows = groupNotifications(notifications, new Date('2027-01-09T00:30'));

  expect(
    rows.map(({ section, isFirst, isLast }) => [section, isFirst, isLast]),
  ).toEqual([
    ['today', true, false],
    ['today', false, true],
    ['yesterday', true, true],
    ['earlier', true, false],
    ['earlier', false, true],
  ]);
});
