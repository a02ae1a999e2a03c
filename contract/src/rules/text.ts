/** Counts code points, as PostgreSQL does, so the app, the server and the database agree on a length. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

const GRAPHEME_JOINER = '\u034f';
const COMBINING_MARK_RUN = /(?:(?!\u034f)[\p{M}\uff9e\uff9f]){30}(?!\u034f)/gu;

/**
 * `String.normalize` in linear time. It sorts each run of combining marks in quadratic time, so longer runs than 30
 * are split first, as in Unicode's Stream-Safe Text Format.
 */
export function normalizeText(text: string, form: 'NFC' | 'NFKC'): string {
  return text.replace(COMBINING_MARK_RUN, `$&${GRAPHEME_JOINER}`).normalize(form);
}

/** Converts full-width, Arabic-Indic and Persian digits, which number pads in those locales produce. */
export function toAsciiDigits(text: string): string {
  return normalizeText(text, 'NFKC').replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** Drops control characters and stray spaces. A single line also loses its line breaks. */
export function tidyText(text: string, multiline = false): string {
  const storable = normalizeText(text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, ''), 'NFC');
  const tidy = (multiline ? storable : storable.replace(/\s+/g, ' ')).trim();
  return /^[\s\p{Cf}]*$/u.test(tidy) ? '' : tidy;
}

/** Letters that Unicode does not split into a base and an accent, and the quotes that phones type. */
const PLAIN_FORMS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The form in which names are compared and searched: no case, accents or extra spaces. */
export function foldText(text: string): string {
  return tidyText(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
      .replace(NOT_PLAIN, (letter) => PLAIN_FORMS[letter] ?? letter),
  );
}
