import { getBounds, getRegionForRadius } from './regions';

test('bounds across the antimeridian have west greater than east', () => {
  const bounds = getBounds({ lat: 0, lng: 179, latDelta: 2, lngDelta: 4 });

  expect(bounds).toMatchObject({ west: 177, east: -179 });
});

test('bounds larger than the world are clamped to it', () => {
  const bounds = getBounds({ lat: 10, lng: 30, latDelta: 250, lngDelta: 400 });

  expect(bounds).toEqual({ north: 90, south: -90, east: 180, west: -180 });
});

test('the region for a radius spans twice the longitude at 60 degrees north', () => {
  const region = getRegionForRadius({ lat: 60, lng: 10 }, 10);

  expect(region.lngDelta).toBeCloseTo(2 * region.latDelta);
});
