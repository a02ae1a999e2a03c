import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/* Fails if an exported phone bundle holds anything from a dev/ or test/ folder, or a browser-only library. */

const isDevOnly = (source: string) =>
  source.includes('node_modules/')
    ? /node_modules\/(leaflet|react-native-web|expo-notifications)\//.test(source)
    : /(^|\/)(dev|test)\//.test(source);

for (const platform of ['ios', 'android']) {
  const folder = join(process.argv[2] ?? 'mobile/dist', '_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources,
    );
  if (!sources.some((source) => source.endsWith('src/App.tsx')))
    throw new Error(`The ${platform} source map does not list the app.`);
  const strays = sources.filter(isDevOnly);
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle holds development code:\n${strays.join('\n')}`);
  console.log(`${platform}: ${sources.length} modules, none for development only`);
}
