import { toAsciiDigits } from './text.js';

/** ISO 4217 codes by the digits of their minor unit. `Intl` would not do: its digits differ between engines. */
const CODES_BY_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUP
    CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES
    KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK
    NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB
    TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DIGITS = new Map(
  Object.entries(CODES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)] as const),
  ),
);

export const CURRENCIES = [...DIGITS.keys()].sort();

export const MAX_PRICE_MINOR = 1_000_000_000_000;

export const minorDigits = (currency: string): number => DIGITS.get(currency) ?? 2;

/** The currencies that each sign can stand for. */
const SIGNS = {
  R$: /BRL/,
  $: /D$|ARS|BRL|CLP|COP|CUP|DOP|MXN|UYU/,
  '€': /EUR/,
  '£': /EGP|FKP|GBP|GIP|SHP/,
  '¥': /CNY|JPY/,
  円: /JPY/,
  '₩': /KRW/,
  '₱': /PHP/,
  '₹': /INR/,
  '₫': /VND/,
  '฿': /THB/,
  '₺': /TRY/,
  ZŁ: /PLN/,
  KR: /DKK|ISK|NOK|SEK/,
};

/** The figure alone: in Western digits, without the currency's own code or sign, or a dash for "no cents". */
function figureIn(typed: string, currency: string): string {
  const text = toAsciiDigits(typed).toUpperCase().replace(/٫/g, '.').replace(/['’٬]/g, ' ').trim();
  const signs = Object.entries(SIGNS).flatMap(([sign, codes]) => (codes.test(currency) ? [sign] : []));
  return [currency, ...signs]
    .reduce(
      (rest, name) => (rest.startsWith(name) || rest.endsWith(name) ? rest.replace(name, '').trim() : rest),
      text,
    )
    .replace(/[.,][-–]$/, '');
}

/** Whole units, plain or grouped (in threes, or the Indian way), then decimals after a mark that did not group. */
const FIGURE = /^(\d*|[1-9]\d{0,2}([., ])(?:(?:\d{3}\2)*|(?:\d\d\2)*)\d{3})(?:([.,])(\d*))?$/;

type PriceReading = { priceMinor: number; fault?: undefined } | { priceMinor?: undefined; fault: string };

/**
 * Reads a price as people type it, with either decimal mark. "1,299" could be thousands or decimals, so it is read
 * only where the currency's digits and the phone's own `decimalMark` point the same way.
 */
export function readPrice(typed: string, currency: string, decimalMark: '.' | ','): PriceReading {
  const digits = minorDigits(currency);
  let figure = figureIn(typed, currency);

  const loneMark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(figure)?.[1];
  if (loneMark) {
    const asThousands = figure.replace(loneMark, '');
    const isDecimal = loneMark === decimalMark;
    if (isDecimal !== (digits === 3))
      return { fault: `${figure} can be read in two ways. For thousands, type ${asThousands}` };
    if (!isDecimal) figure = asThousands;
  }

  const [, whole = '', groupMark, mark, decimals = ''] = FIGURE.exec(figure) ?? [];
  if (!(whole + decimals) || (mark && mark === groupMark))
    return { fault: `Enter a price in ${currency}, such as 250, or 0 if it is free` };
  if (/[1-9]/.test(decimals.slice(digits)))
    return { fault: `${currency} prices have ${digits ? `at most ${digits}` : 'no'} decimals` };

  const priceMinor = Number(whole.replace(/\D/g, '') + decimals.slice(0, digits).padEnd(digits, '0'));
  if (priceMinor <= MAX_PRICE_MINOR) return { priceMinor };
  return { fault: `A price can be at most ${(MAX_PRICE_MINOR / 10 ** digits).toLocaleString('en-US')}` };
}

/** A stored price as a form shows it for editing. */
export function writePrice(priceMinor: number, currency: string, decimalMark: '.' | ','): string {
  const digits = minorDigits(currency);
  const units = priceMinor / 10 ** digits;
  return units.toFixed(Number.isInteger(units) ? 0 : digits).replace('.', decimalMark);
}
