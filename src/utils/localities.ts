import type { Coordinates } from '@/services/device';

export type Locality = Coordinates & { name: string; region: string; countryCode: string };

/** A point and the name of the district that neighbors see for it. */
export type Area = Coordinates & { areaName: string };

type LocalityRow = [name: string, region: string, countryCode: string, lat: number, lng: number];

type LocalityFile = {
  districts: LocalityRow[];
  provinces: LocalityRow[];
  cities: LocalityRow[];
  districtPoints: [districtIndex: number, lat: number, lng: number][];
};

type Localities = {
  provinces: Locality[];
  districts: Locality[];
  /** Outside Türkiye, ordered by population. */
  cities: Locality[];
  /** Further points inside the districts, each under its district's name. */
  districtPoints: Locality[];
};

let cachedLocalities: Localities | undefined;

function parseRow([name, region, countryCode, lat, lng]: LocalityRow): Locality {
  return { name, region, countryCode, lat, lng };
}

function parseFile(file: LocalityFile): Localities {
  const districts = file.districts.map(parseRow);
  return {
    provinces: file.provinces.map(parseRow),
    districts,
    cities: file.cities.map(parseRow),
    districtPoints: file.districtPoints.flatMap(([districtIndex, lat, lng]) => {
      const district = districts[districtIndex];
      return district ? [{ ...district, lat, lng }] : [];
    }),
  };
}

export function loadLocalities(): Localities {
  // Loaded on first use: parsing 565 KB would slow every start of the app.
  cachedLocalities ??= parseFile(require('../../assets/data/localities.json'));
  return cachedLocalities;
}

export function isInTurkiye(locality: Locality): boolean {
  return locality.countryCode === 'TR';
}
