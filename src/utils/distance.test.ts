import { getDistanceM } from './distance';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 40, lng: 29 }, { lat: 41, lng: 29 })).toBeCloseTo(111_195, 0);
});

test('a degree of longitude is half as long at 60 degrees of latitude', () => {
  expect(getDistanceM({ lat: 60, lng: 29 }, { lat: 60, lng: 30 })).toBeCloseTo(55_597, 0);
});
