import { CURRENCIES, minorDigits, type ListingSummary } from '@cuetown/contract';
import { getLocales } from 'expo-localization';
import { i18n } from '../i18n';

/** Replaced by a plain space, so that a long price wraps beside its currency and not inside its number. */
const NO_BREAK_SPACE_BESIDE_CURRENCY = /(?<!\d)\u00a0|\u00a0(?!\d)/g;

export const phoneDecimalMark = () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.');

export const phoneCurrency = (): string => {
  const { currencyCode } = getLocales()[0];
  return CURRENCIES.find((code) => code === currencyCode) ?? 'USD';
};

export function formatPrice({
  priceMinor,
  currency,
}: Pick<ListingSummary, 'priceMinor' | 'currency'>): string {
  if (priceMinor === 0) return i18n.t('listings.free');
  const units = priceMinor / 10 ** minorDigits(currency);
  const digits = Number.isInteger(units) ? 0 : minorDigits(currency);
  const price = units.toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return price.replace(NO_BREAK_SPACE_BESIDE_CURRENCY, ' ');
}
