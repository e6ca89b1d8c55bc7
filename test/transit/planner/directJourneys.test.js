import { plan, stopsNamed } from './support/examples';
import { networkOf } from '../../support/networks';

test('an express that overtakes is listed first', () => {
  const network = networkOf([{ calls: 'A 08:00, Z 09:00' }, { calls: 'A 08:10, Z 08:40' }]);

  expect(plan(network).direct).toEqual(['ride A 08:10 Z 08:40', 'ride A 08:00 Z 09:00']);
});

test('a trip that loops is one option, by its shortest ride to its first arrival', () => {
  const network = networkOf([{ calls: 'A 08:00, B 08:05, A 08:10, Z 08:20, C 08:25, Z 08:30' }]);

  expect(plan(network).direct).toEqual(['ride A 08:10 Z 08:20']);
});

test('a bus that only sets down at the origin is not an option', () => {
  const network = networkOf([{ calls: 'B 07:50, A 08:00, Z 08:30', noBoarding: [1] }]);

  expect(plan(network).direct).toEqual([]);
});

test("any of a town's stops will do", () => {
  const network = networkOf([{ calls: 'A 08:00, Z 08:30' }, { calls: 'B 09:00, Z 09:30' }]);

  expect(plan(network, { origin: stopsNamed(network, 'A', 'B') }).direct).toHaveLength(2);
});
