import { CURRENCIES, minorDigits, type ListingSummary } from '@cuetown/contract';
import { getLocales } from 'expo-localization';
import { i18n } from '../i18n';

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
  return units.toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}
