import { parseCoordinates } from './sessionForm';

describe('parseCoordinates', () => {
  it.each(['10.2897, 124.0003', '(10.2897,124.0003)', ' 10.2897 124.0003 '])(
    'reads "%s"',
    (text) => {
      expect(parseCoordinates(text)).toEqual({ campLat: 10.2897, campLng: 124.0003 });
    }
  );

  it.each(['', '10.2897', '124.0003, 10.2897', '10, 181', '10,2897, 124,0003', 'Cebu'])(
    'refuses "%s"',
    (text) => {
      expect(parseCoordinates(text)).toBeUndefined();
    }
  );
});
