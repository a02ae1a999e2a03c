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

/** Fetches every named billiards place in the world from the Overpass server at `url`. */
export async function fetchOverpassReply(url: string): Promise<string> {
  const throwNetworkError = (error: Error): never => {
    throw new Error(`The request to ${url} failed: ${((error.cause ?? error) as Error).message}`);
  };
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'user-agent': 'Cuetown places import' },
    body: new URLSearchParams({ data: QUERY }),
    signal: AbortSignal.timeout((TIMEOUT_SECONDS + 60) * 1000),
  }).catch(throwNetworkError);
  if (response.ok) return response.text().catch(throwNetworkError);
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
  if (text.trimStart().startsWith('<'))
    throw new Error(
      'The reply is HTML or XML, not JSON: an error page, or the result of a query without [out:json]',
    );
  try {
    return JSON.parse(text) as object;
  } catch (cause) {
    throw new Error(`The reply is not valid JSON (${(cause as Error).message})`, { cause });
  }
}

function parseElement(element: OsmElement | null): { place: OsmPlace } | { skipReason: string } {
  const osmId = `${element?.type}/${element?.id}`;
  if (!OSM_ID.test(osmId)) return { skipReason: 'invalid id, or a type other than node, way or relation' };
  if (!element?.tags || !hasTables(element.tags)) return { skipReason: 'no billiards tag' };
  const { lat, lon } = element.center ?? element;
  const name = Array.from(`${element.tags.name ?? ''}`)
    .slice(0, VENUE_LIMITS.name.max)
    .join('');
  const { dto, faults } = checkInput(OsmPlace, { osmId, name, lat, lon });
  const [invalidField] = Object.keys(faults);
  return invalidField ? { skipReason: `missing or invalid ${invalidField}` } : { place: dto };
}

/**
 * Returns the billiards places in an Overpass reply, and one warning per reason for skipping elements.
 * Throws if the reply is malformed or incomplete.
 */
export function parsePlaces(text: string): { places: OsmPlace[]; warnings: string[] } {
  const { elements, remark } = parseReply(text) ?? {};
  // A query that ran out of time or memory still answers 200, with whatever it had found by then.
  if (remark) throw new Error(`Overpass did not finish (${remark})`);
  if (!Array.isArray(elements)) throw new Error('This is not an Overpass reply: it has no "elements" list');

  const places = new Map<string, OsmPlace>();
  const skippedByReason = new Map<string, { count: number; firstIndex: number }>();
  const skipElement = (index: number, reason: string) => {
    const { count, firstIndex } = skippedByReason.get(reason) ?? { count: 0, firstIndex: index };
    skippedByReason.set(reason, { count: count + 1, firstIndex });
  };
  for (const [index, element] of (elements as (OsmElement | null)[]).entries()) {
    const result = parseElement(element);
    if ('skipReason' in result) skipElement(index, result.skipReason);
    else if (places.has(result.place.osmId)) skipElement(index, 'duplicate type and id');
    else places.set(result.place.osmId, result.place);
  }
  const warnings = [...skippedByReason].map(
    ([reason, { count, firstIndex }]) => `Skipped ${count}, first at elements[${firstIndex}]: ${reason}.`,
  );
  return { places: [...places.values()], warnings };
}
