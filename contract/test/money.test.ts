import { CURRENCIES, MAX_PRICE_MINOR, minorDigits, readPrice, writePrice } from '@cuetown/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['19,99', 'EUR', 1999],
  ['1,299.50', 'USD', 129950],
  ['1.299,50', 'EUR', 129950],
  ['5000', 'JPY', 5000],
  ['0', 'USD', 0],
  [' $1,299 ', 'USD', 129900],
  ['1 299,5 €', 'EUR', 129950],
  ["chf 1'299.-", 'CHF', 129900],
  ['1,25,000', 'INR', 12500000],
  ['1.250.000', 'VND', 1250000],
  ['５，０００円', 'JPY', 5000],
  ['5000.00', 'JPY', 5000],
  ['.5', 'GBP', 50],
  ['12.345', 'KWD', 12345],
  ['١٢٫٥', 'KWD', 12500],
])('"%s" in %s is %i minor units', (typed, currency, priceMinor) => {
  expect(readPrice(typed, currency, '.')).toEqual({ priceMinor });
});

test.each([
  ['19.999', 'USD', 'two ways'],
  ['1,299', 'KWD', 'two ways'],
  ['50.5', 'JPY', 'no decimals'],
  ['0.999', 'USD', 'at most 2 decimals'],
  ['99999999999', 'USD', 'at most 10,000,000,000'],
  ...['', '.', '-5', '€20', '20 EUR', '19 99', '1,2,3', '1.299.50', '1e3', '100-200', '1$2', 'cheap'].map(
    (typed) => [typed, 'USD', 'Enter a price in USD'],
  ),
])('"%s" in %s gets a message: %s', (typed, currency, message) => {
  expect(readPrice(typed, currency, '.')).toEqual({ fault: expect.stringContaining(message) });
});

const prices = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_PRICE_MINOR }));
const marks = fc.constantFrom('.', ',');

test('a price that the form shows reads back unchanged', () => {
  fc.assert(
    fc.property(prices, fc.constantFrom(...CURRENCIES), marks, (priceMinor, currency, mark) => {
      expect(readPrice(writePrice(priceMinor, currency, mark), currency, mark)).toEqual({ priceMinor });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a price in any country's writing is read on that country's phones, and never misread on others", () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ar-EG');
  const roundPrices = fc.nat(999).map((count) => count * 10_000);
  const currencies = fc.constantFrom('JPY', 'EUR', 'KWD');
  fc.assert(
    fc.property(
      fc.oneof(prices, roundPrices),
      currencies,
      locales,
      marks,
      (priceMinor, currency, locale, mark) => {
        const digits = minorDigits(currency);
        const minimumFractionDigits = currency === 'KWD' ? digits : 0;
        const typed = (priceMinor / 10 ** digits).toLocaleString(locale, { minimumFractionDigits });
        const isAtHome = (0.5).toLocaleString(locale).includes(',') === (mark === ',');
        const reading = readPrice(typed, currency, mark);
        if (isAtHome || !reading.fault) expect(reading).toEqual({ priceMinor });
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
