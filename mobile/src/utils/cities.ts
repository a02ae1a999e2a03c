import { METRES_PER_DEGREE, metresBetween, type GeoPoint } from '@cuetown/contract';
import { placeKey } from './placeKey';

export interface City {
  id: string;
  name: string;
  /** Its region and country. */
  area: string;
  point: GeoPoint;
}

interface Entry {
  city: City;
  thousands: number;
  /** Every name that finds the city, its own first: `|munich|munchen|`. */
  keys: string;
  /** The words of its region and country, each after a space. */
  areaWords: string;
}

/** As `scripts/geodata/cities.ts` writes it. `keys` is left out when it is the name in lower case. */
interface CityFile {
  areas: [name: string, words: string][];
  cities: [
    id: number,
    name: string,
    area: number,
    lat: number,
    lon: number,
    thousands: number,
    keys?: string,
  ][];
}

const MOST_RESULTS = 20;
const NEAR_METRES = 100_000;
const SAME_WORDS = [
  ['st', 'saint', 'sankt'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
];

let loaded: Entry[] | undefined;

function load(): Entry[] {
  // An import would build the list at start-up.
  const { areas, cities } = require('../data/cities.json') as CityFile;
  return cities.map(([id, name, areaIndex, lat, lon, thousands, keys = name.toLowerCase()]) => {
    const [area = '', words = ''] = areas[areaIndex] ?? [];
    const city = { id: String(id), name, area, point: { lat, lon } };
    return { city, thousands, keys: `|${keys}|`, areaWords: ` ${words}` };
  });
}

const entries = () => (loaded ??= load());

/** Largest first. */
export const allCities = (): City[] => entries().map(({ city }) => city);

/** How well a name fits, as a factor on the city's size: "york" gives York, then New York. */
function nameWeight(keys: string, name: string): number {
  if (keys.startsWith(`|${name}|`)) return 30;
  if (keys.includes(`|${name}|`)) return 4;
  if (keys.startsWith(`|${name}`)) return 1;
  if (keys.slice(0, keys.indexOf('|', 1)).includes(` ${name}`)) return 0.3;
  return keys.includes(`|${name}`) ? 0.02 : 0;
}

/** Best first. The text is the start of a city's name, with or without its region or country after it. */
export function searchCities(text: string): City[] {
  const [first, ...rest] = placeKey(text).split(' ');
  if (!first) return [];
  const starts = SAME_WORDS.find((forms) => rest.length > 0 && forms.includes(first)) ?? [first];
  const readings = starts.flatMap((start) =>
    [start, ...rest].map((_, last, words) => ({
      name: words.slice(0, last + 1).join(' '),
      area: rest.slice(last),
    })),
  );
  const weightOf = ({ keys, areaWords }: Entry) =>
    Math.max(
      ...readings.map(({ name, area }) => {
        const isWhole = !area.length || keys.includes(`|${name}|`) || keys.startsWith(`|${name} `);
        return isWhole && area.every((word) => areaWords.includes(` ${word}`)) ? nameWeight(keys, name) : 0;
      }),
    );
  return entries()
    .filter(({ keys }) => starts.some((start) => keys.includes(start)))
    .map((entry) => ({ city: entry.city, score: weightOf(entry) * entry.thousands }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_RESULTS)
    .map(({ city }) => city);
}

export const findCity = (name: string): City | undefined => searchCities(name)[0];

function around(point: GeoPoint, radiusM: number) {
  return entries()
    .filter(({ city }) => Math.abs(city.point.lat - point.lat) * METRES_PER_DEGREE <= radiusM)
    .map(({ city, thousands }) => ({ city, thousands, metres: metresBetween(city.point, point) }))
    .filter(({ metres }) => metres <= radiusM);
}

export const largestCityWithin = (point: GeoPoint, radiusM: number): City | undefined =>
  around(point, radiusM)[0]?.city;

/** The city that a point belongs to, if one is within 100 km. A large city reaches further than its suburbs do. */
export function nearestCity(point: GeoPoint): City | undefined {
  return around(point, NEAR_METRES)
    .map(({ city, thousands, metres }) => ({ city, remoteness: metres / Math.cbrt(thousands) }))
    .sort((a, b) => a.remoteness - b.remoteness)[0]?.city;
}
