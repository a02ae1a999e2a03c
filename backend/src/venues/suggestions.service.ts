import {
  foldText,
  METRES_PER_DEGREE,
  metresBetween,
  PAGE_SIZE,
  type GeoPoint,
  type OriginQuery,
  type Page,
  type VenueSuggestion,
} from '@cuetown/contract';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { originOf, type Viewer } from '../accounts/caller.js';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { Settings } from '../config/settings.js';
import { BUNDLED_EXTRACT, readExtract, type OsmPlace } from './places-extract.js';
import { VenuesService } from './venues.service.js';

/** Searching outwards ring by ring spares most requests from measuring and sorting the whole world. */
const RINGS_M = [25_000, 100_000, 400_000, 1_600_000, Infinity];
const CHECKED_AT_ONCE = 64;

interface Mark {
  metres: number;
  osmId: string;
}

type Measured = OsmPlace & Mark;

const compare = (one: Mark, other: Mark) => one.metres - other.metres || one.osmId.localeCompare(other.osmId);

function* nearestFirst(places: OsmPlace[], origin: GeoPoint, after: Mark): Generator<Measured[]> {
  let reached = after;
  for (const reach of RINGS_M) {
    const ring: Measured[] = [];
    for (const place of places) {
      if (Math.abs(place.lat - origin.lat) * METRES_PER_DEGREE > reach) continue;
      const metres = metresBetween(origin, place);
      if (metres <= reach && compare({ metres, osmId: place.osmId }, reached) > 0)
        ring.push({ ...place, metres });
    }
    reached = ring.sort(compare).at(-1) ?? reached;
    while (ring.length > 0) yield ring.splice(0, CHECKED_AT_ONCE);
  }
}

const toSuggestion = ({ osmId, name, lat, lon, metres }: Measured): VenueSuggestion => ({
  id: osmId,
  sourceOsmId: osmId,
  name,
  point: { lat, lon },
  distanceMetres: Math.round(metres),
});

@Injectable()
export class SuggestionsService implements OnModuleInit {
  private places: OsmPlace[] = [];

  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly settings: Settings,
    private readonly venues: VenuesService,
  ) {}

  async onModuleInit(): Promise<void> {
    this.places = await readExtract(this.settings.PLACES_FILE ?? BUNDLED_EXTRACT);
  }

  async list(viewer: Viewer, query: OriginQuery): Promise<Page<VenueSuggestion>> {
    const list = { list: 'venue-suggestions', query, toItem: toSuggestion };
    const { origin, ...after } = this.paging.open<Mark & { origin: GeoPoint }>(list) ?? {
      origin: originOf(viewer, query),
      metres: -1,
      osmId: '',
    };
    const found: Measured[] = [];
    for (const batch of nearestFirst(this.places, origin, after)) {
      found.push(...(await this.notAdded(batch)));
      if (found.length > (query.limit ?? PAGE_SIZE.usual)) break;
    }
    return this.paging.pageOf(list, found, ({ metres, osmId }) => ({ origin, metres, osmId }));
  }

  private async notAdded(places: Measured[]): Promise<Measured[]> {
    const duplicates = await this.venues.duplicatesOf(
      places.map((place) => ({ ...place, nameKey: foldText(place.name) })),
    );
    const added = await this.db.rows<{ osmId: string }>(
      sql`SELECT source_osm_id AS "osmId" FROM venues WHERE source_osm_id = ANY(${places.map(({ osmId }) => osmId)})`,
    );
    return places.filter(
      (place, index) => !duplicates[index]?.length && !added.some(({ osmId }) => osmId === place.osmId),
    );
  }
}
