import { along, plan } from './support/examples';
import { networkOf } from '../../support/networks';

const tripsOf = (...calls) => calls.map((each) => ({ calls: each }));

const hourlyFromB = [8, 9, 10, 11, 12, 13, 14].map((hour) => ({
  calls: `B ${hour}:00, Z ${hour}:30, A ${hour}:55`,
}));
const acrossTheRoad = { stops: { A: along(0), B: along(30) } };

describe('walks and changes', () => {
  test('a change at one stop needs three minutes', () => {
    const network = networkOf(tripsOf('A 08:00, B 08:10', 'B 08:12, Z 08:30', 'B 08:13, Z 08:40'));

    expect(plan(network).indirect).toEqual(['ride A 08:00 B 08:10, ride B 08:13 Z 08:40']);
  });

  test('a change between stops needs its walk as well', () => {
    const trips = tripsOf('A 08:00, B 08:10', 'C 08:14, Z 08:30', 'C 08:15, Z 08:40');
    const network = networkOf(trips, { stops: { B: along(0), C: along(61) } });

    expect(plan(network).indirect).toEqual([
      'ride A 08:00 B 08:10, walk B 08:10 C 08:12, ride C 08:15 Z 08:40',
    ]);
  });

  test('a journey has at most three rides', () => {
    const network = networkOf(
      tripsOf('A 08:00, B 08:10', 'B 08:20, C 08:30', 'C 08:40, D 08:50', 'D 09:00, Z 09:10')
    );

    expect(plan(network).indirect).toEqual([]);
  });

  test('the walk from a point starts as late as it can', () => {
    const network = networkOf(tripsOf('A 08:00, Z 08:30'), { stops: { A: along(999) } });

    expect(plan(network, { origin: { point: along(0) } }).indirect).toEqual([
      'walk point 07:43 A 08:00, ride A 08:00 Z 08:30',
    ]);
  });

  test('a stop more than a kilometre away is out of reach', () => {
    const network = networkOf(tripsOf('A 08:00, Z 08:30'), { stops: { A: along(1001) } });

    expect(plan(network, { origin: { point: along(0) } }).indirect).toEqual([]);
  });

  test('ends within walking range come with the walk', () => {
    const network = networkOf(tripsOf('A 08:00, Z 08:02'), {
      stops: { A: along(0), Z: along(500) },
    });

    expect(plan(network).walk).toEqual({ metres: expect.closeTo(500), minutes: 9 });
  });
});

describe('which journeys are listed', () => {
  const departuresOf = ({ indirect }) => indirect.map((text) => text.split(' ')[2]).join(' ');

  test('leaving at a time gives the next five', () => {
    const network = networkOf(hourlyFromB, acrossTheRoad);

    expect(departuresOf(plan(network))).toBe('07:59 08:59 09:59 10:59 11:59');
  });

  test('arriving by a time gives the last five that make it', () => {
    const network = networkOf(hourlyFromB, acrossTheRoad);

    expect(departuresOf(plan(network, { at: '13:30', arriveBy: true }))).toBe(
      '08:59 09:59 10:59 11:59 12:59'
    );
  });

  test('a journey starts with the last bus that makes its connection', () => {
    const network = networkOf(tripsOf('A 08:00, B 08:10', 'A 08:30, B 08:40', 'B 09:00, Z 09:20'));

    expect(plan(network).indirect).toEqual(['ride A 08:30 B 08:40, ride B 09:00 Z 09:20']);
  });

  test('a slower journey is kept when it has fewer changes', () => {
    const trips = tripsOf('B 08:00, Z 09:30', 'A 08:10, C 08:20', 'C 08:30, Z 08:50');

    expect(departuresOf(plan(networkOf(trips, acrossTheRoad)))).toBe('08:10 07:59');
  });
});

describe('where to change', () => {
  test('at the stop that both buses share, rather than after a walk', () => {
    const trips = tripsOf('A 08:00, B 08:10, C 08:12', 'C 08:30, Z 08:50');
    const network = networkOf(trips, { stops: { B: along(0), C: along(300) } });

    expect(plan(network).indirect).toEqual(['ride A 08:00 C 08:12, ride C 08:30 Z 08:50']);
  });

  test('across the road, rather than riding to the terminus and back', () => {
    const trips = tripsOf('A 08:00, B 08:10, T 08:25', 'T 08:30, C 08:45, Z 09:00');
    const network = networkOf(trips, { stops: { B: along(0), C: along(30) } });

    expect(plan(network).indirect).toEqual([
      'ride A 08:00 B 08:10, walk B 08:10 C 08:11, ride C 08:45 Z 09:00',
    ]);
  });
});
