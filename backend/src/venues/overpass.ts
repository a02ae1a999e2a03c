import { checkInput, VENUE_LIMITS, type GeoPoint } from '@cuetown/contract';
import { OsmPlace } from './places-extract.js';

interface OsmElement extends Partial<GeoPoint> {
  type?: string;
  id?: number;
  /** Stands in for the point of a way or a relation. */
  center?: GeoPoint;
  tags?: Record<string, string | undefined>;
}

const CUE_SPORTS = ['billiards', 'billard', 'snooker', 'carom'];
const TABLE_TAGS = ['billiards', 'billiards:pool', 'billiards:snooker', 'billiards:carom'];
const OSM_ID = /^(node|way|relation)\/\d+$/;
const TIMEOUT_SECONDS = 900;

const QUERY = `[out:json][timeout:${TIMEOUT_SECONDS}];
(nwr["sport"~"${CUE_SPORTS.join('|')}|pool",i]["name"];${TABLE_TAGS.map((tag) => `nwr["${tag}"]["name"];`).join('')});
out center;`;

/** Asks an Overpass server for every named billiards place in the world. */
export async function askOverpass(url: string): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'user-agent': 'Cuetown places import' },
    body: new URLSearchParams({ data: QUERY }),
    signal: AbortSignal.timeout((TIMEOUT_SECONDS + 60) * 1000),
  }).catch((error: Error) => {
    throw new Error(`Cannot reach ${url}: ${((error.cause ?? error) as Error).message}`);
  });
  if (response.ok) return response.text();
  const advice = [429, 504].includes(response.status) ? ': it is busy, so try later or set OVERPASS_URL' : '';
  throw new Error(`${url} answered ${response.status}${advice}`);
}

function hasTables(tags: NonNullable<OsmElement['tags']>): boolean {
  const valuesOf = (tag: string) =>
    `${tags[tag] ?? ''}`
      .toLowerCase()
      .split(/[;,]/)
      .map((value) => value.trim());
  const isForSwimming = ['sport', 'leisure', 'amenity']
    .flatMap(valuesOf)
    .some((value) => /swimming|water_park|public_bath/.test(value));
  return (
    valuesOf('sport').some((sport) => CUE_SPORTS.includes(sport) || (sport === 'pool' && !isForSwimming)) ||
    TABLE_TAGS.flatMap(valuesOf).some((value) => value === 'yes' || Number(value) > 0)
  );
}

function parseReply(text: string): { elements?: unknown; remark?: string } | null {
  try {
    return JSON.parse(text) as object;
  } catch (cause) {
    throw new Error(`The reply is not whole JSON (${(cause as Error).message})`, { cause });
  }
}

/** The billiards places in an Overpass reply. It throws unless the reply is whole and holds some. */
export function placesIn(text: string): { places: OsmPlace[]; leftOut: number } {
  const { elements, remark } = parseReply(text) ?? {};
  // A query that ran out of time or memory still answers 200, with whatever it had found by then.
  if (remark) throw new Error(`Overpass did not finish (${remark})`);
  if (!Array.isArray(elements)) throw new Error('This is not an Overpass reply: it has no "elements" list');

  const places = new Map<string, OsmPlace>();
  for (const element of elements as (OsmElement | null)[]) {
    const osmId = `${element?.type}/${element?.id}`;
    if (!OSM_ID.test(osmId) || !element?.tags || !hasTables(element.tags)) continue;
    const { lat, lon } = element.center ?? element;
    const name = Array.from(`${element.tags.name ?? ''}`)
      .slice(0, VENUE_LIMITS.name.max)
      .join('');
    const { dto, faults } = checkInput(OsmPlace, { osmId, name, lat, lon });
    if (Object.keys(faults).length === 0) places.set(dto.osmId, dto);
  }
  if (places.size === 0) throw new Error('The reply holds no billiards place with a name and a position');
  return { places: [...places.values()], leftOut: elements.length - places.size };
}
