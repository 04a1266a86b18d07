import { getDistanceM } from './distance';
import { loadLocalities } from './localities';
import { findNearestArea, findNearestAreaNames } from './nearestArea';

const KADIKOY = { lat: 40.99, lng: 29.03 };

describe('findNearestArea', () => {
  test('keeps the point and adds the name of its district', () => {
    expect(findNearestArea(KADIKOY)).toEqual({ ...KADIKOY, areaName: 'Kadıköy' });
  });

  test('finds a city across the antimeridian', () => {
    expect(findNearestArea({ lat: -18.1, lng: -179.9 }).areaName).toMatch(/Nasinu|Suva|Nausori/);
  });
});

describe('findNearestAreaNames', () => {
  test('names each district once', () => {
    expect(new Set(findNearestAreaNames(KADIKOY, 4)).size).toBe(4);
  });

  test.each([KADIKOY, { lat: 39.92, lng: 32.85 }, { lat: 52.52, lng: 13.4 }])(
    'agrees with sorting every point by its distance from $lat, $lng',
    (origin) => {
      const { districts, districtPoints, cities } = loadLocalities();
      const sortedNames = [...districts, ...districtPoints, ...cities]
        .sort((first, second) => getDistanceM(origin, first) - getDistanceM(origin, second))
        .map(({ name }) => name);

      expect(findNearestAreaNames(origin, 4)).toEqual([...new Set(sortedNames)].slice(0, 4));
    },
  );
});
