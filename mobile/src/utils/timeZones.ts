import { IANAZone } from 'luxon';

/** Recent IANA identifiers, each mapped to an older identifier that has the same current rules. */
const OLDER_IDENTIFIERS: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/**
 * Returns an identifier for `timeZone` that this device supports. Hermes uses the operating system's time zone
 * database, and Luxon returns an invalid `DateTime` for an identifier that the database lacks.
 */
export function resolveTimeZone(timeZone: string): string {
  return IANAZone.create(timeZone).isValid ? timeZone : (OLDER_IDENTIFIERS[timeZone] ?? timeZone);
}
