import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { checkInput, Latitude, Line, Longitude, VENUE_LIMITS } from '@cuetown/contract';

export const BUNDLED_EXTRACT = fileURLToPath(new URL('../../data/places.json', import.meta.url));

/** The OpenStreetMap extract is a JSON list of these. */
export class OsmPlace {
  /** With its type, as in `node/42`: a node and a way can share a number. */
  @Line(VENUE_LIMITS.osmId) osmId!: string;
  @Line(VENUE_LIMITS.name) name!: string;
  @Latitude() lat!: number;
  @Longitude() lon!: number;
}

/** Unlike `readFile`'s own decoding, this drops the byte-order mark that some editors add. */
export const readText = async (file: string): Promise<string> =>
  new TextDecoder().decode(await readFile(file));

export async function readExtract(file: string): Promise<OsmPlace[]> {
  try {
    const rows: unknown = JSON.parse(await readText(file));
    if (!Array.isArray(rows)) throw new Error('It is not a list of places');
    return rows.map((row: object, index) => {
      const { dto, faults } = checkInput(OsmPlace, { ...row });
      const [fault] = Object.entries(faults);
      if (fault) throw new Error(`Place ${index + 1}, ${fault.join(': ')}`);
      return dto;
    });
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(
      `Cannot read the places extract ${file}. ${reason}. Write it with "npm run places:import".`,
      { cause },
    );
  }
}
