import { searchLocalities } from './localitySearch';

describe('searchLocalities', () => {
  test.each([
    ['kadikoy', 'Kadıköy'],
    ['KADIKÖY', 'Kadıköy'],
    ['ISTANBUL', 'İstanbul'],
    ['istanbul', 'İstanbul'],
    ['izmir ', 'İzmir'],
    ['sao paulo', 'São Paulo'],
  ])('ranks the match for "%s" first', (query, expectedName) => {
    expect(searchLocalities(query, 5)[0]?.name).toBe(expectedName);
  });

  test('ranks an exact name above longer names', () => {
    expect(searchLocalities('of', 5)[0]).toMatchObject({ name: 'Of', region: 'Trabzon' });
  });

  test('ranks a longer name in Türkiye above an exact name abroad', () => {
    expect(searchLocalities('kadi', 5)[0]?.name).toBe('Kadıköy');
  });

  test('narrows a repeated district name by its province', () => {
    expect(searchLocalities('edremit, van', 5)).toMatchObject([{ name: 'Edremit', region: 'Van' }]);
  });

  test('returns at most maxCount localities', () => {
    expect(searchLocalities('a', 5)).toHaveLength(5);
  });

  test.each(['', '  ', '...', 'zzzzzz', '(['])('returns nothing for "%s"', (query) => {
    expect(searchLocalities(query, 5)).toEqual([]);
  });
});
