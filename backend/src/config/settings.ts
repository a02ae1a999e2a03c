import { checkInput, Email, Line, OneOf, Whole } from '@cuetown/contract';

const missing = 'Set this variable';

const Address = (...protocols: string[]) =>
  Line(
    { min: 1, max: 2000 },
    {
      missing,
      also: (url) =>
        !(URL.canParse(url) && protocols.includes(new URL(url).protocol)) &&
        `Give a URL that starts with ${protocols.join('// or ')}//`,
    },
  );

/** The environment, validated once. Inject this class to read it. */
export class Settings {
  @Address('postgres:', 'postgresql:') DATABASE_URL!: string;
  @Address('smtp:', 'smtps:') SMTP_URL!: string;
  @Line({ min: 3, max: 300 }, { missing }) MAIL_FROM!: string;
  @Email({ missing }) CONTACT_EMAIL!: string;
  @Line({ min: 32, max: 1000 }, { missing }) JWT_SECRET!: string;
  @Address('http:', 'https:') PUBLIC_URL!: string;
  @Line({ min: 1, max: 2000 }, { missing }) MEDIA_DIR!: string;
  @Line({ min: 1, max: 300 }) HOST = '127.0.0.1';
  @Whole({ max: 65_535 }) PORT = 3000;
  @Whole({ max: 10 }) TRUST_PROXY = 0;
  @Whole({ min: 2, max: 200 }) DATABASE_POOL_SIZE = 10;
  @OneOf(['debug', 'info', 'warn', 'error', 'silent']) LOG_LEVEL = 'info';
  /** What links in mail and shared links open. */
  @Line({ min: 1, max: 2000 }) APP_URL = 'cuetown://';
  /** The app's iOS bundle identifier and Android package name. */
  @Line({ min: 1, max: 200 }) APP_IDENTIFIER = 'app.cuetown';
  @Line({ min: 10, max: 10 }, { optional: true }) APPLE_TEAM_ID?: string;
  /** SHA-256 fingerprints of the Android signing certificates, separated by commas. */
  @Line({ min: 95, max: 2000 }, { optional: true }) ANDROID_CERT_FINGERPRINTS?: string;
  @Line({ min: 1, max: 2000 }, { optional: true }) APP_STORE_URL?: string;
  @Line({ min: 1, max: 2000 }, { optional: true }) PLAY_STORE_URL?: string;
  /** Browser origins that may call the API, separated by commas. Phones need none. */
  @Line({ max: 2000 }) CORS_ORIGINS = '';
  @Line({ min: 1, max: 2000 }, { optional: true }) PLACES_FILE?: string;
}

export function readSettings(environment: Record<string, unknown>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { dto: settings, faults } = checkInput(Settings, given);
  const complaints = Object.entries(faults).map(([name, fault]) => `${name}: ${fault}`);
  if (complaints.length > 0) throw new Error(complaints.join('\n'));
  settings.PUBLIC_URL = settings.PUBLIC_URL.replace(/\/+$/, '');
  return settings;
}
