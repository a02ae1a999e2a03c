import {
  countTables,
  EditVenueDto,
  GAME_TYPES,
  TABLE_KINDS,
  tidyText,
  WEEKDAYS,
  type Venue,
} from '@cuetown/contract';
import { parseInput } from '../../common/http/validation.js';

/** A web form is flat: each table kind, game and time is a field of its own. */
export type VenueForm = Record<string, unknown>;

export function toVenueForm({
  name,
  type,
  address,
  rateNote,
  point,
  gameTypes,
  tables,
  tablesCount,
  hours,
}: Venue): VenueForm {
  return {
    name,
    type,
    address,
    rateNote,
    point: `${point.lat}, ${point.lon}`,
    // A total that is only the sum stays blank, so that it follows the kinds.
    tablesCount: tablesCount === (countTables(tables) || null) ? '' : tablesCount,
    ...Object.fromEntries<unknown>([
      ...gameTypes.map((game) => [`game.${game}`, 'on'] as const),
      ...TABLE_KINDS.map((kind) => [`tables.${kind}`, tables[kind]] as const),
      ...WEEKDAYS.map((day) => [`opens.${day}`, hours[day]?.opens] as const),
      ...WEEKDAYS.map((day) => [`closes.${day}`, hours[day]?.closes] as const),
    ]),
  };
}

const POSITION = /^\(?\s*([-+.\de]+)\s*[,;\s]\s*([-+.\de]+)\s*\)?$/;

/** "40.7143, -74.006", as map sites copy a position. */
function toPoint(typed: unknown) {
  const [, lat, lon] =
    POSITION.exec(typeof typed === 'string' ? tidyText(typed).replaceAll('−', '-') : '') ?? [];
  return { lat: Number(lat), lon: Number(lon) };
}

export function readVenueForm(form: VenueForm): Promise<EditVenueDto> {
  const days = WEEKDAYS.map(
    (day) => [day, { opens: form[`opens.${day}`], closes: form[`closes.${day}`] }] as const,
  );
  return parseInput(EditVenueDto, {
    ...form,
    point: toPoint(form.point),
    gameTypes: GAME_TYPES.filter((game) => form[`game.${game}`]),
    tables: Object.fromEntries(TABLE_KINDS.map((kind) => [kind, form[`tables.${kind}`]])),
    hours: Object.fromEntries(days.filter(([, { opens, closes }]) => opens || closes)),
  });
}
