import { noticesAbout } from '../../src/transit/notices';

test.each([
  ['on its last day', { firstDay: 1, lastDay: 10 }, 1],
  ['when it has no end', { firstDay: 1, lastDay: null }, 1],
  ['not after its end', { firstDay: 1, lastDay: 9 }, 0],
  ['not before its start', { firstDay: 11, lastDay: null }, 0],
])('a notice is in force %s', (_, dates, count) => {
  expect(noticesAbout([{ ...dates, routeIds: ['2_15'] }], ['2_15'], 10)).toHaveLength(count);
});
