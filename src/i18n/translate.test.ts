import { en } from './en';
import { tr } from './tr';
import { translate } from './translate';

/** Maps the path of each message to the sorted names of its placeholders. */
function getPlaceholders(messages: object, pathPrefix = ''): Record<string, string[]> {
  const entries = Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return Object.entries(getPlaceholders(value, `${pathPrefix}${key}.`));
    }
    // A singular form may spell out its count in one language only.
    const names = (value.match(/{{\w+}}/g) ?? []).filter(
      (name) => key !== 'one' || name !== '{{count}}',
    );
    return [[`${pathPrefix}${key}`, [...new Set(names)].sort()]];
  });
  return Object.fromEntries(entries);
}

test('every message has the same placeholders in both languages', () => {
  expect(getPlaceholders(tr)).toEqual(getPlaceholders(en));
});

test.each([
  [1, '1 swap'],
  [0, '0 swaps'],
  [2, '2 swaps'],
])('count=%i selects the plural form "%s"', (count, expectedText) => {
  expect(translate('en', 'common.swapCount', { count })).toBe(expectedText);
});

test('an interpolated value is inserted literally', () => {
  expect(translate('en', 'listing.detail.distance', { distance: '$& <b>' })).toBe('$& <b> away');
});
