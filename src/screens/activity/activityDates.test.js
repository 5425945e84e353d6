import { formatActivityTime, getDayGroup } from './activityDates';

// Local times, because the groups follow the phone's calendar. The current day is a Sunday.
test.each([
  ['2027-03-14T10:05:00', 'today', 'a few seconds ago'],
  ['2027-03-14T09:48:00', 'today', '12 minutes ago'],
  ['2027-03-13T23:59:00', 'yesterday', '11:59 PM'],
  ['2027-03-08T00:00:00', 'thisWeek', 'Monday'],
  ['2027-03-07T23:59:00', 'earlier', 'Mar 7'],
])('%s falls under %s as "%s"', (timestamp, expectedGroup, expectedTime) => {
  jest.setSystemTime(new Date('2027-03-14T10:00:00'));

  expect([getDayGroup(timestamp), formatActivityTime(timestamp)]).toEqual([
    expectedGroup,
    expectedTime,
  ]);
});
