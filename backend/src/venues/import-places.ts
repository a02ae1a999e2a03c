import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { fetchOverpassReply, parsePlaces } from './overpass.js';
import { BUNDLED_EXTRACT, readText, type OsmPlace } from './places-extract.js';

const PUBLIC_OVERPASS = 'https://overpass-api.de/api/interpreter';

const USAGE = `Writes the OpenStreetMap extract that "Suggest from map" lists.

npm run places:import -- [--file FILE] [--out FILE]

  --file  A saved Overpass reply, in JSON. Without it, OVERPASS_URL is asked (${PUBLIC_OVERPASS}).
  --out   Where to write. Without it, PLACES_FILE or else the bundled extract.`;

/** Replaces `outputPath` atomically, so a failed write leaves the previous extract intact. */
async function writeExtract(outputPath: string, places: OsmPlace[]): Promise<void> {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(dirname(outputPath), { recursive: true });
  try {
    await writeFile(temporaryPath, `[\n${places.map((place) => JSON.stringify(place)).join(',\n')}\n]\n`);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function importPlaces(): Promise<string> {
  const options = { file: { type: 'string' }, out: { type: 'string' }, help: { type: 'boolean' } } as const;
  const { file, out = process.env.PLACES_FILE || BUNDLED_EXTRACT, help } = parseArgs({ options }).values;
  if (help) return USAGE;

  const reply = await (file === undefined
    ? fetchOverpassReply(process.env.OVERPASS_URL || PUBLIC_OVERPASS)
    : readText(file));
  const { places, warnings } = parsePlaces(reply);
  for (const warning of warnings) console.warn(warning);
  if (places.length === 0)
    throw new Error('The reply contains no billiards place with a name and a position');
  await writeExtract(out, places);
  return `Wrote ${places.length} places to ${out}. Restart the server to use them.`;
}

try {
  console.log(await importPlaces());
} catch (error) {
  console.error(`${(error as Error).message}. The extract was left as it was.`);
  process.exitCode = 1;
}
