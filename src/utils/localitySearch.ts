import { isInTurkiye, loadLocalities, type Locality } from './localities';

type SearchEntry = {
  locality: Locality;
  foldedName: string;
  foldedRegion: string;
};

let cachedEntries: SearchEntry[] | undefined;

/** Removes case, diacritics and punctuation, so that "KADIKÖY" and "kadikoy" are equal. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[\s,.'’/-]+/g, ' ')
    .trim();
}

function buildSearchEntry(locality: Locality): SearchEntry {
  return {
    locality,
    foldedName: foldText(locality.name),
    foldedRegion: foldText(locality.region),
  };
}

/** Türkiye first, then other cities by population. */
function buildSearchEntries(): SearchEntry[] {
  const { provinces, districts, cities } = loadLocalities();
  return [...provinces, ...districts, ...cities].map(buildSearchEntry);
}

function getSearchEntries(): SearchEntry[] {
  cachedEntries ??= buildSearchEntries();
  return cachedEntries;
}

/**
 * Returns the names that start with `query`, in Türkiye and then abroad, with exact names first in
 * each. Matches on later words come last.
 */
export function searchLocalities(query: string, maxCount: number): Locality[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];

  const queryWords = foldedQuery.split(' ');
  const matches = getSearchEntries().filter(({ foldedName, foldedRegion }) =>
    queryWords.every((word) => ` ${foldedName} ${foldedRegion}`.includes(` ${word}`)),
  );
  const exactMatches = matches.filter(({ foldedName }) => foldedName === foldedQuery);
  const prefixMatches = matches.filter(({ foldedName }) => foldedName.startsWith(foldedQuery));
  const nameMatches = [...exactMatches, ...prefixMatches];
  const rankedMatches = new Set([
    ...nameMatches.filter(({ locality }) => isInTurkiye(locality)),
    ...nameMatches,
    ...matches,
  ]);
  return [...rankedMatches].slice(0, maxCount).map(({ locality }) => locality);
}
