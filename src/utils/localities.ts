import type { Coordinates } from '@/services/device';

export type Locality = Coordinates & { name: string; region: string };

/** A point and the name of the district that neighbors see for it. */
export type Area = Coordinates & { areaName: string };

type LocalityRow = [name: string, region: string, country: string, lat: number, lng: number];

type LocalityFile = {
  districts: LocalityRow[];
  provinces: LocalityRow[];
  cities: LocalityRow[];
  districtPoints: [districtIndex: number, lat: number, lng: number][];
};

type SearchEntry = {
  locality: Locality;
  foldedName: string;
  foldedRegion: string;
  isInTurkiye: boolean;
};

type LocalityIndex = {
  /** Türkiye first, then other cities by population. */
  searchEntries: SearchEntry[];
  /** A district has several points; a province has none, because its districts are more precise. */
  points: { locality: Locality; coordinates: Coordinates }[];
};

let cachedIndex: LocalityIndex | undefined;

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

function parseRow([name, region, , lat, lng]: LocalityRow): Locality {
  return { name, region, lat, lng };
}

function buildSearchEntry(locality: Locality, isInTurkiye: boolean): SearchEntry {
  return {
    locality,
    foldedName: foldText(locality.name),
    foldedRegion: foldText(locality.region),
    isInTurkiye,
  };
}

function buildIndex(): LocalityIndex {
  // Loaded on first use: parsing 565 KB would slow every start of the app.
  const file: LocalityFile = require('../../assets/data/localities.json');
  const districts = file.districts.map(parseRow);
  const cities = file.cities.map(parseRow);

  return {
    searchEntries: [
      ...[...file.provinces.map(parseRow), ...districts].map((locality) =>
        buildSearchEntry(locality, true),
      ),
      ...cities.map((locality) => buildSearchEntry(locality, false)),
    ],
    points: [
      ...[...districts, ...cities].map((locality) => ({ locality, coordinates: locality })),
      ...file.districtPoints.flatMap(([districtIndex, lat, lng]) => {
        const locality = districts[districtIndex];
        return locality ? [{ locality, coordinates: { lat, lng } }] : [];
      }),
    ],
  };
}

function getIndex(): LocalityIndex {
  cachedIndex ??= buildIndex();
  return cachedIndex;
}

/**
 * Returns the names that start with `query`, in Türkiye and then abroad, with exact names first in
 * each. Matches on later words come last.
 */
export function searchLocalities(query: string, maxCount: number): Locality[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];

  const queryWords = foldedQuery.split(' ');
  const matches = getIndex().searchEntries.filter(({ foldedName, foldedRegion }) =>
    queryWords.every((word) => ` ${foldedName} ${foldedRegion}`.includes(` ${word}`)),
  );
  const exactMatches = matches.filter(({ foldedName }) => foldedName === foldedQuery);
  const prefixMatches = matches.filter(({ foldedName }) => foldedName.startsWith(foldedQuery));
  const nameMatches = [...exactMatches, ...prefixMatches];
  const rankedMatches = new Set([
    ...nameMatches.filter(({ isInTurkiye }) => isInTurkiye),
    ...nameMatches,
    ...matches,
  ]);
  return [...rankedMatches].slice(0, maxCount).map(({ locality }) => locality);
}

/** The haversine of the central angle, which orders points as their distance does. */
function getHaversine(first: Coordinates, second: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  return (
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lng - first.lng) / 2) ** 2
  );
}

/** Returns the distinct names of the districts or cities nearest to `origin`, nearest first. */
export function findNearestAreaNames(origin: Coordinates, maxCount: number): string[] {
  const names = getIndex()
    .points.map(({ locality, coordinates }) => ({
      name: locality.name,
      haversine: getHaversine(origin, coordinates),
    }))
    .sort((first, second) => first.haversine - second.haversine)
    .map(({ name }) => name);
  return [...new Set(names)].slice(0, maxCount);
}

/** Names `coordinates` after the nearest district. */
export function findNearestArea({ lat, lng }: Coordinates): Area {
  const [areaName = ''] = findNearestAreaNames({ lat, lng }, 1);
  return { lat, lng, areaName };
}
