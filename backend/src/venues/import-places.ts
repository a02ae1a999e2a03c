import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { askOverpass, placesIn } from './overpass.js';
import { BUNDLED_EXTRACT, readText } from './places-extract.js';

const PUBLIC_OVERPASS = 'https://overpass-api.de/api/interpreter';

const USAGE = `Writes the OpenStreetMap extract that "Suggest from map" lists.

npm run places:import -- [--file FILE] [--out FILE]

  --file  A saved Overpass reply, in JSON. Without it, OVERPASS_URL is asked (${PUBLIC_OVERPASS}).
  --out   Where to write. Without it, PLACES_FILE or else the bundled extract.`;

async function importPlaces(): Promise<string> {
  const options = { file: { type: 'string' }, out: { type: 'string' }, help: { type: 'boolean' } } as const;
  const { file, out = process.env.PLACES_FILE || BUNDLED_EXTRACT, help } = parseArgs({ options }).values;
  if (help) return USAGE;

  const reply = await (file === undefined
    ? askOverpass(process.env.OVERPASS_URL || PUBLIC_OVERPASS)
    : readText(file));
  const { places, leftOut } = placesIn(reply);
  // Renaming is atomic, so a write that fails half way leaves the old extract whole.
  const draft = `${out}.${process.pid}.tmp`;
  await mkdir(dirname(out), { recursive: true });
  await writeFile(draft, `[\n${places.map((place) => JSON.stringify(place)).join(',\n')}\n]\n`);
  await rename(draft, out);
  const rest = leftOut
    ? ` Left out ${leftOut} that repeat, or lack an id, a name, a position or billiards.`
    : '';
  return `Wrote ${places.length} places to ${out}.${rest} Restart the server to use them.`;
}

try {
  console.log(await importPlaces());
} catch (error) {
  console.error(`${(error as Error).message}. The extract was left as it was.`);
  process.exitCode = 1;
}
