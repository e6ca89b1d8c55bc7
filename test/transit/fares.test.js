import { fareOfRide, jumpsBetween, tripsCovered } from '../../src/transit/fares';

const jumps = [{ from: 'A', to: 'K', jumps: 1 }];

test('jumps are looked up in both orders', () => {
  expect(jumpsBetween(jumps, 'K', 'A')).toBe(1);
});

test('jumps are never guessed, even within a zone', () => {
  expect(jumpsBetween(jumps, 'A', 'A')).toBeUndefined();
});

test.each([
  ['bus', 0.64],
  ['ferry', undefined],
])('a ride by %s has the jump price %s', (mode, cardEur) => {
  const ride = { trip: { pattern: { line: { mode } } }, from: { zone: 'A' }, to: { zone: 'K' } };

  expect(
    fareOfRide({ jumps, intercity: [{ jumps: 1, cardEur: 0.64 }] }, ride, (stop) => stop)?.cardEur
  ).toBe(cardEur);
});

test.each([
  [4.27, 0.61, 7],
  [4.26, 0.61, 6],
  [-0.5, 0.61, 0],
])('%s € at %s € a trip covers %s', (balance, fare, trips) => {
  expect(tripsCovered(balance, fare)).toBe(trips);
});
