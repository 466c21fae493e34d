import { measureDistanceKm } from './distance';

test('one degree of latitude is 111.2 km', () => {
  expect(
    measureDistanceKm({ latitude: 10, longitude: 124 }, { latitude: 11, longitude: 124 })
  ).toBeCloseTo(111.2, 1);
});

test('one degree of longitude is half as long at latitude 60', () => {
  expect(
    measureDistanceKm({ latitude: 60, longitude: 124 }, { latitude: 60, longitude: 125 })
  ).toBeCloseTo(55.6, 1);
});
